import { Notice } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { HStack } from '@/components/Stack';
import { SPACE, type Tone } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';
import type { Translate } from '@/locales';

export interface Offer {
  label: string;
  testID: string;
  onPress: () => unknown;
}

/** An error or hint of a row, with what would put it right in one tap. */
export interface RowMessage {
  text: string;
  testID: string;
  tone?: Tone;
  offers?: Offer[];
}

export const rowError = (testID: string, text: string, offers?: Offer[]): RowMessage => ({
  testID,
  text,
  offers,
  tone: 'error',
});

/** "1 or 1000?", where there are two readings. */
export const askEither = (t: Translate, [one, other]: (string | number | undefined)[]) =>
  one === undefined || other === undefined ? undefined : t('problem.either', { one, other });

const useStyles = makeStyles(() => ({ underLine: { paddingBottom: SPACE.sm } }));

export const MessageTexts = ({ messages }: { messages: RowMessage[] }) =>
  messages.map(({ text, tone, testID }) => <Notice key={text} text={text} tone={tone} testID={testID} />);

/** Apart from the texts, since a closed row is a button and cannot hold others. */
export function MessageOffers({ messages, underLine }: { messages: RowMessage[]; underLine?: boolean }) {
  const styles = useStyles();
  const offers = messages.flatMap((message) => message.offers ?? []);
  if (offers.length === 0) return null;
  return (
    <HStack wrap style={underLine && styles.underLine}>
      {offers.map((offer) => (
        <Chip key={offer.testID + offer.label} {...offer} />
      ))}
    </HStack>
  );
}
