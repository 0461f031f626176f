import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { isComplete } from '@/domain/clients';
import { reportNumber } from '@/domain/numbering';
import type { Report } from '@/domain/schemas';
import { useTranslate } from '@/hooks/useTranslate';
import { contextFor } from '@/stores/clientMonth';
import { askToChoose } from '@/stores/feedback';

import { openInEditor } from '../openInEditor';
import type { RouteProps } from '../routes';

type ClientActionsProps = RouteProps<'Client'> & { ticked: Report[]; onMark: (billed: boolean) => unknown };

export function ClientActions({ navigation, route, ticked, onMark }: ClientActionsProps) {
  const t = useTranslate();
  const reportIds = ticked.map(({ id }) => id);
  const none = ticked.length === 0;
  const allBilled = !none && ticked.every((report) => report.billedAt);

  /** Hours in an unfinished row would never reach the invoice, so the report is offered first. */
  async function afterOfferingToFinish(action: () => unknown) {
    const incomplete = ticked.filter((report) => !isComplete(report, contextFor(report)));
    const [first] = incomplete;
    if (!first) return action();
    const answer = await askToChoose({
      title: t('clients.incompleteTitle', { count: incomplete.length }),
      message: t('clients.incompleteMessage'),
      confirm: t('clients.goOn'),
      alternative: t('clients.openReport', { number: reportNumber(first) }),
    });
    if (answer === 'alternative') await openInEditor(navigation, first);
    if (answer === 'confirm') await action();
  }

  return (
    <ButtonRow>
      <ActionButton
        narrow
        kind="tinted"
        testID="client-pdf"
        label={t('preview.title')}
        disabled={none}
        onPress={() =>
          afterOfferingToFinish(() =>
            navigation.navigate('Preview', { kind: 'client', ...route.params, reportIds }),
          )
        }
      />
      {/* Two controls, so that the second half of a double tap cannot take the mark away again. */}
      {allBilled ? (
        <ActionButton
          key="unmark"
          wide
          kind="tinted"
          testID="unmark-billed"
          icon="arrow-undo"
          label={t('billed.no')}
          aria-label={t('billed.unmark')}
          onPress={() => onMark(false)}
        />
      ) : (
        <ActionButton
          key="mark"
          wide
          testID="mark-billed"
          label={t('billed.mark')}
          disabled={none}
          onPress={() => afterOfferingToFinish(() => onMark(true))}
        />
      )}
    </ButtonRow>
  );
}
