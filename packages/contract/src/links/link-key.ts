import { hostOf, itemIdOf, platformOf } from './platforms';

const TRACKING_PREFIX =
  /^(?:utm|mtm|pk|mc|hsa|oly|vero|guce|gad)_|^at_(?:medium|campaign|custom|link)/;
const TRACKING_PARAMS = new Set(
  `fbclid gclid gclsrc dclid gbraid wbraid msclkid twclid ttclid yclid srsltid li_fat_id igsh igshid
  mibextid mkt_tok _ga _gl _hsenc _hsmi ref_src ref_url smid smtyp cmpid ncid ocid s_cid xtor
  guccounter ck_subscriber_id wt.mc_id`.split(/\s+/),
);

/** `%7e`, `%7E` and `~` are one character. */
function normaliseEscapes(text: string): string {
  return text.replace(/%[\da-f]{2}/gi, (escape) => {
    const character = String.fromCharCode(parseInt(escape.slice(1), 16));
    return /[\w.~()'!*-]/.test(character) ? character : escape.toUpperCase();
  });
}

/** Equal for two links to one item, whatever tracking, anchor or alias address they carry. */
export function linkKey(url: URL): string {
  const platform = platformOf(url);
  const id = itemIdOf(url);
  if (platform && id) return `${platform.name}:${id}`;

  const isMeaningful = (pair: string) => {
    const name = pair.replace(/=.*/, '').toLowerCase();
    const tracks = TRACKING_PREFIX.test(name) || TRACKING_PARAMS.has(name);
    return pair !== '' && !tracks && !platform?.shareParams?.includes(name);
  };
  const query = url.search.slice(1).split('&').filter(isMeaningful).sort().join('&');
  return normaliseEscapes(
    [
      platform ? hostOf(url).replace(/^(?:m|mobile|old|new|web)\./, '') : hostOf(url),
      url.port && `:${url.port}`,
      url.pathname.replace(/\/$/, ''),
      query && `?${query}`,
      /^#[/!]./.test(url.hash) ? url.hash : '',
    ].join(''),
  );
}
