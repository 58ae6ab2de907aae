import type { Preview } from '../../../preview/preview';
import type { Topic } from '../causes';

/** Schema.org types, with the usual Value of such a page. They hold in any language. */
const DECLARED: [type: RegExp, topic: Topic, value: number][] = [
  [/^Recipe$/, 'recipe', 68],
  [/^HowTo$/, 'how_to', 70],
  [/ScholarlyArticle$/, 'research', 82],
  [/^(TechArticle|APIReference)$/, 'reference', 75],
  [/^Product(Group)?$/, 'promotion', 28],
];
const TRUST = 0.6;

/** The points that take `value` most of the way to what the page says it is. */
export function declaredValue({ structure }: Preview, value: number): [Topic, number][] {
  const all = structure?.declaredTypes ?? [];
  // A review or an article may name the product that it is about.
  const isWriting = all.some((type) => /Article$|Posting$/.test(type));
  const types = all.filter((type) => !isWriting || !type.startsWith('Product'));
  return DECLARED.filter(([pattern]) => types.some((type) => pattern.test(type)))
    .slice(0, 1)
    .map(([, topic, usual]) => [topic, TRUST * (usual - value)]);
}
