import { HStack } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { useTranslate } from '@/hooks/useTranslate';

import { useFieldLayout } from './editorState';

// Notes and checkboxes share a card, so their tags say which is meant.
const LABELS = {
  materials: 'editor.notOnPdf',
  notes: 'editor.notesNotOnPdf',
  tasks: 'editor.tasksNotOnPdf',
} as const;

/** Shows only where the field layout keeps the block off the PDF. */
export function HiddenBlockTag({ block }: { block: keyof typeof LABELS }) {
  const t = useTranslate();
  if (!useFieldLayout().hidden.includes(block)) return null;
  return (
    <HStack>
      <Tag testID="not-on-pdf" label={t(LABELS[block])} />
    </HStack>
  );
}
