import { Text as Span } from 'react-native';
import { Heading } from '@/components/ui/text';
import { markPhrases } from '@/lib/format/marks';

/** A post's whole text can be its title, and must not push the score off the screen. */
const LONG_TITLE = 100;

export function MarkedTitle({ title, phrases }: { title: string; phrases: string[] }) {
  return (
    <Heading
      testID="result-title"
      variant="title"
      className={title.length > LONG_TITLE ? 'text-base font-semibold tracking-normal' : 'text-xl'}
    >
      {markPhrases(title, phrases).map(({ text, marked }, index) =>
        marked ? (
          <Span key={index} testID="result-bait-mark" className="rounded bg-poor/20 text-poor">
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Heading>
  );
}
