import { memo, useEffect, useState } from 'react';

import { MenuSheet } from '@/components/Menus';
import { SECTIONS, type Section } from '@/domain/enums';
import type { FieldLayout, Slot } from '@/domain/schemas';
import { slotLabel } from '@/domain/setup';
import { withSlotMoved } from '@/domain/templateEdits';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { dismissToast, showToast } from '@/stores/feedback';
import { useSession } from '@/stores/session';
import { withinLimit } from '@/stores/upgrade';

import { GroupHeading } from './GroupHeading';
import { printedAs } from './SectionTitle';
import { SlotSection } from './SlotSection';
import type { EditTemplate } from './useTemplateSettings';

const MOVE_TOAST = 'movedSlot';

interface SlotSectionsProps {
  slots: Slot[];
  layout: FieldLayout;
  edit: EditTemplate;
}

type SectionMenuProps = Omit<SlotSectionsProps, 'slots'> & { slot: Slot; onClose: () => void };

function SectionMenu({ slot, layout, edit, onClose }: SectionMenuProps) {
  const t = useTranslate();
  const name = slotLabel(slot, useAppLanguage());
  const from = layout.slotSections?.[slot.id] ?? slot.section;
  function move(to: Section) {
    edit((old) => withSlotMoved(old, slot, to));
    showToast({
      message: t('template.moved', { name, section: t(`section.${to}`) }),
      tone: 'success',
      subject: MOVE_TOAST,
      undo: () => edit((old) => withSlotMoved(old, slot, from, slot.order)),
    });
  }
  return (
    <MenuSheet
      title={t('template.moveTo', { name })}
      items={SECTIONS.filter((section) => section !== from).map((section) => ({
        testID: `move-to-${section}`,
        label: t(`section.${section}`),
        detail: printedAs(section, layout, t),
        lock: { limit: 'ownLayout' },
        onPress: () => withinLimit('ownLayout', 1, () => move(section)),
      }))}
      onClose={onClose}
    />
  );
}

/** All four sections, the empty ones too. One row at a time is open. */
export const SlotSections = memo(function SlotSections({ slots, layout, edit }: SlotSectionsProps) {
  const t = useTranslate();
  const pro = useSession((session) => session.pro);
  const [openId, setOpenId] = useState<string>();
  const [moving, setMoving] = useState<Slot>();
  useEffect(() => () => dismissToast(MOVE_TOAST), []);
  const hint = t('template.slotsHint');
  return (
    <>
      <GroupHeading title={t('template.slots')} hint={pro ? hint : `${hint} ${t('template.freeHint')}`} />
      {SECTIONS.map((section) => (
        <SlotSection
          key={section}
          section={section}
          slots={slots}
          layout={layout}
          openId={openId}
          edit={edit}
          onOpen={setOpenId}
          onChangeSection={setMoving}
        />
      ))}
      {moving && (
        <SectionMenu slot={moving} layout={layout} edit={edit} onClose={() => setMoving(undefined)} />
      )}
    </>
  );
});
