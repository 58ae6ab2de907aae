import type { Wall } from './failures';

interface Signs {
  wall: Wall;
  /** Tried on host and path. */
  address?: RegExp;
  /** The whole of a title or heading, or of one of its parts. */
  title: RegExp;
  /** Found in the visible text of a page that has little else. */
  text: RegExp;
  /** Found in the source of a page that has next to no text. */
  source?: RegExp;
}

const whole = (...patterns: string[]) => new RegExp(`^(?:${patterns.join('|')})[ .…!?]*$`, 'i');
const anywhere = (...patterns: string[]) => new RegExp(patterns.join('|'), 'i');

/** How each kind of wall gives itself away. The first row that matches names the cause. */
export const SIGNS: Signs[] = [
  {
    wall: 'robots',
    address:
      /^[^/]+\.queue-it\.net\/|^[^/]+\/(?:sorry\/index|(?:show)?captcha|cdn-cgi|_Incapsula_Resource)(?:\/|$)/,
    title: whole(
      '(?:just a|one) (?:moment|sec(?:ond)?)(?:, please)?|please wait(?: for verification)?',
      'un (?:instant|momento?)|(?:nur )?einen moment(?: bitte)?|um momento|один момент|请稍候',
      'attention required|one more step|pardon our interruption|checking your browser.*',
      '(?:vercel )?(?:security|bot|robot|browser|human|captcha|client) (?:check(?:point)?|verification|challenge)(?: required)?',
      'are you (?:a )?(?:robot|human)|robot or human|(?:verify(?:ing)?|making sure|confirm) (?:that )?you.{1,4} (?:a )?(?:human|not a (?:ro)?bot)',
      'access (?:to this page has been )?(?:denied|blocked|restricted)|(?:403 )?forbidden|(?:error )?403',
      '(?:sorry, )?(?:you.{1,5} been )?blocked|request (?:rejected|blocked|unsuccessful)',
      '(?:429 )?too many requests|(?:re|h)?captcha|ddos-guard|queue-it|verification required',
      'zugriff verweigert|accès refusé|acceso denegado|acesso negado|accesso negato|toegang geweigerd',
      'odmowa dostępu|erişim engellendi|доступ (?:запрещ[её]н|ограничен)|アクセスが拒否されました|访问被拒绝',
      'sind sie ein (?:mensch|roboter)|êtes-vous un robot|¿eres un robot|вы не робот|安全验证|人机验证',
    ),
    text: anywhere(
      "(?:verif\\w+|confirm|prove|sure|know) (?:that )?you(?:'re| are) (?:a )?(?:human|not a (?:ro)?bot)",
      'checking (?:your browser|if the site connection)|review the security of your connection',
      '(?:unusual|suspicious) (?:traffic|activity) from your|volume of requests from your',
      '(?:complete|solve) the (?:security check|captcha)|press (?:&|and) hold to confirm',
      "enter the characters you see|you(?:'ve| have) been blocked|think you were a bot",
      "enable (?:javascript and cookies|js and disable any ad ?blocker)|don't have permission to access",
      'incapsula incident|cloudflare ray id|request (?:has been|was) blocked',
    ),
    source:
      /_cf_chl_opt|cf-browser-verification|captcha-delivery\.com|px-captcha|_Incapsula_Resource|awsWafCookie|\/errors\/validateCaptcha|class="[gh]-(?:re)?captcha/,
  },
  {
    wall: 'consent',
    address:
      /^(?:consent|guce|myprivacy)\.[^/]+\.|\/(?:consent|cookie-?(?:wall|consent)|privacy-gate|zustimmung)(?:\/|$)/,
    title: whole(
      'before you continue(?: to \\S+)?|bevor sie (?:zu \\S+ )?(?:weitergehen|fortfahren)',
      "avant d(?:e continuer|'accéder à \\S+)|antes de (?:continuar|ir a \\S+)",
      'prima di continuare(?: su \\S+)?|voordat je (?:verdergaat|doorgaat)(?: naar \\S+)?|.{1,20} privacy gate',
      '(?:cookie|privacy) ?(?:consent|wall|gate|settings|preferences)|consent|your privacy choices',
      'we (?:value|care about|respect) your privacy|cookies? (?:are )?(?:required|disabled|not supported)',
      'age (?:verification|gate|check)|(?:verify|confirm) your age',
    ),
    text: anywhere(
      'we(?: and our partners)? use cookies|accept (?:all )?cookies to|cookies must be enabled',
      'wir verwenden cookies|nous utilisons des cookies|(?:usamos|utilizamos) cookies',
      '(?:usiamo|utilizziamo) (?:i )?cookie|w(?:e|ij) gebruiken cookies|używamy plików cookie|мы используем (?:файлы )?cookie',
    ),
  },
  {
    wall: 'login',
    address:
      /^(?:accounts?|login|signin|auth|sso)\.[^/]+\.|\/(?:(?:wp-)?log[-_]?in|sign[-_]?in|authwall|cold-join|checkpoint)(?:\.\w+)?(?:\/|$)/i,
    title: whole(
      '(?:please )?(?:log|sign) ?-?(?:in|up|on)(?: ?to (?:\\S+|your (?:\\S+ )?account))?',
      '(?:log|sign) ?in or (?:sign ?up|register)(?: to view)?|(?:login|sign-in|authentication|authorization) required',
      '(?:401 )?unauthorized|private (?:video|site|page|blog)(?: on \\S+)?|(?:this )?\\w+ is private|password (?:required|protected)',
      'anmelden|anmeldung|connexion|se connecter|inicia(?:r)? sesión|entrar|accedi|inloggen|войти|вход|ログイン|登录',
      'logga in|logg inn|log ind|zaloguj się|giriş yap|로그인|登入|تسجيل الدخول',
      "registrieren|s'inscrire|reg[ií]str(?:arse|ate)|cadastre-se|iscriviti",
      '\\S+ login, sign in|bei \\S+ anmelden|(?:se connecter à|iniciar? sesión en|entrar no|accedi a) \\S+',
    ),
    text: anywhere(
      '(?:log|sign) ?in to (?:continue|view|see|access)|you (?:must|need to) (?:be )?(?:log|sign)(?:ged|ed)? ?in',
      'this (?:video|account|page|content|post) is (?:private|password.protected)',
    ),
    source: /"playabilityStatus":\{"status":"LOGIN_REQUIRED"/,
  },
  {
    wall: 'payment',
    title: whole('subscribe to (?:read|continue(?: reading)?)|(?:subscription|payment) required'),
    text: anywhere('subscription is required to'),
  },
  {
    wall: 'region',
    title: whole(
      '(?:451 )?unavailable for legal reasons|.{0,30}(?:not |un)available in your (?:country|region|location)',
    ),
    text: anywhere(
      "(?:not |n't |un)available in (?:your (?:country|region|location)|most european countries)",
    ),
  },
  {
    wall: 'missing',
    address: /^[^/]+\/(?:errors?\/)?(?:404|(?:page-)?not-?found)(?:\.\w+)?\/?$/,
    title: whole(
      "(?:oops\\W+|sorry\\W+)?(?:error\\W*)?(?:404\\W*)?(?:th(?:e|is|at) )?(?:page|file|article|post|video|content|site)? ?(?:(?:was |could |can ?)?not (?:be )?found|can't be found|does(?: not|n't) exist)(?:\\W+404\\W?)?",
      "(?:error )?404(?: error)?|(?:this )?(?:video|page|content|post) (?:is )?(?:un|not |isn't |no longer )available(?: right now)?",
      'nothing found(?: for .*)?|(?:\\S+|this domain) (?:is|may be) for sale|account suspended',
      'seite nicht gefunden|page (?:introuvable|non trouvée)|p[aá]gina n(?:o|ão|on) (?:encontrada|trovata)',
      'pagina niet gevonden|sidan (?:hittades inte|kunde inte hittas)|sayfa bulunamadı',
      'nie znaleziono strony|strona nie została znaleziona|페이지를 찾을 수 없습니다|الصفحة غير موجودة',
      'страница не найдена|ページが見つかりません(?:でした)?|页面不存在',
    ),
    text: anywhere(
      "page (?:that )?you(?:'re| are| were)? (?:looking for|requested) (?:does|could|can|is|was|has|may|might)",
      "(?:could|can)(?:n?'t| ?not) find (?:that|the|this) page|this (?:page|video|content) is(?:n't| not| no longer) available",
      'this domain (?:name )?(?:is|may be) for sale',
    ),
    source: /"playabilityStatus":\{"status":"ERROR"/,
  },
  {
    wall: 'broken',
    title: whole(
      '(?:5\\d\\d\\W*)?(?:(?:internal )?server error|bad gateway|gateway time-?out|service (?:temporarily )?unavailable)',
      '(?:application |database |runtime )?error|(?:oops\\W+|sorry\\W+)?something went wrong|an error (?:has )?occurred',
      '(?:site |website )?(?:is )?(?:under|down for) maintenance|temporarily unavailable',
      'wartungs(?:arbeiten|modus)|site en maintenance|sitio en mantenimiento|site em manutenção|メンテナンス中',
      'welcome to nginx|apache2 \\w+ default page(?:: it works)?|iis windows server',
    ),
    text: anywhere(
      'error establishing a database connection|(?:down|unavailable) for (?:scheduled )?maintenance',
    ),
  },
  {
    wall: 'scripts',
    title: whole(
      'loading|redirecting|you are being redirected|(?:react|vite|vue) app',
      'javascript is (?:not available|disabled|required)|(?:please )?enable javascript',
      'unsupported browser|browser not supported|(?:please )?update your browser',
    ),
    text: anywhere(
      '(?:enable|turn on|requires?) javascript|javascript (?:is (?:disabled|required|not available)|enabled)',
      'browser is (?:not|no longer) supported',
    ),
  },
];
