import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/Overlays';
import { FlexItem, HStack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/constants/tokens';
import type { Section } from '@/domain/enums';
import type { FieldLayout } from '@/domain/schemas';
import { sectionHeading } from '@/domain/slots';
import { withHeading } from '@/domain/templateEdits';
import { useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/locales';
import { withinLimit } from '@/stores/upgrade';

import { SwitchCaption } from './RowControls';
import type { EditTemplate } from './useTemplateSettings';

const styles = StyleSheet.create({
  title: { paddingLeft: SPACE.md, paddingVertical: SPACE.xs, justifyContent: 'flex-end', rowGap: 0 },
});

/** Says what prints, where that is not the section's name. */
export function printedAs(section: Section, layout: FieldLayout, t: Translate): string | undefined {
  const heading = sectionHeading(section, layout, t);
  return heading === t(`section.${section}`) ? undefined : t('template.printedAs', { heading });
}

interface SectionTitleProps {
  section: Section;
  layout: FieldLayout;
  edit: EditTemplate;
}

function HeadingSheet({ section, layout, edit, onClose }: SectionTitleProps & { onClose: () => void }) {
  const t = useTranslate();
  const [typed, setTyped] = useState(sectionHeading(section, layout, t));
  const standard = sectionHeading(section, undefined, t);
  function rename(text: string) {
    setTyped(text);
    edit((old) => withHeading(old, section, text));
  }
  return (
    <BottomSheet title={t(`section.${section}`)} onClose={onClose}>
      <TextField
        testID="heading-text"
        label={t('template.heading')}
        placeholder={standard}
        value={typed}
        enterKeyHint="done"
        onChangeText={rename}
        onSubmitEditing={onClose}
      />
      <AppText variant="detail" tone="secondary">
        {t('template.headingHint', { heading: standard })}
      </AppText>
    </BottomSheet>
  );
}

/** A section's name. A tap changes the heading that prints. */
export function SectionTitle({ section, layout, edit }: SectionTitleProps) {
  const t = useTranslate();
  const [editing, setEditing] = useState(false);
  const name = t(`section.${section}`);
  const printed = printedAs(section, layout, t);
  return (
    <>
      <HStack wrap style={styles.title}>
        <FlexItem minWidth={150}>
          <AppPressable
            testID={`heading-${section}`}
            aria-label={[t('template.changeHeading', { name }), printed].filter(Boolean).join('. ')}
            onPress={() => withinLimit('ownLayout', 1, () => setEditing(true))}
          >
            <HStack>
              <AppText variant="strong">{name}</AppText>
              <Icon name="pencil" size={16} />
            </HStack>
            {!!printed && (
              <AppText variant="small" tone="secondary">
                {printed}
              </AppText>
            )}
          </AppPressable>
        </FlexItem>
        <SwitchCaption />
      </HStack>
      {editing && (
        <HeadingSheet section={section} layout={layout} edit={edit} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
