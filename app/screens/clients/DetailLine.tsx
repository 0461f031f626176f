import { AppText } from '@/components/AppText';
import { HStack } from '@/components/Stack';
import { Tag, type TagProps } from '@/components/Tag';
import { makeStyles } from '@/hooks/usePalette';

const useStyles = makeStyles(() => ({
  // As high without a tag as with one, so that marking moves no row.
  line: { minHeight: 22, rowGap: 2, marginTop: -2 },
}));

/** Under a row's title and across its width, so that tags do not squeeze a long name. */
export function DetailLine({ text, tags }: { text: string; tags: (TagProps | false | undefined)[] }) {
  return (
    <HStack wrap style={useStyles().line}>
      <AppText variant="small" tone="secondary">
        {text}
      </AppText>
      {tags.map((tag) => tag && <Tag key={tag.label} {...tag} />)}
    </HStack>
  );
}
