import { Card } from '@/components/Card';
import { AddRow } from '@/components/Rows';
import { longColumn } from '@/components/Stack';
import { SuggestionChips } from '@/components/SuggestionChips';
import { clientKey } from '@/domain/clientKey';
import { isBlank } from '@/domain/formats';
import { isUnfinishedMaterial } from '@/domain/material';
import { MAX_SUGGESTIONS, type Suggestions } from '@/domain/suggestions';
import { useTranslate } from '@/hooks/useTranslate';
import { addMaterial } from '@/stores/rowEdits';

import { HiddenBlockTag } from './HiddenBlockTag';
import { MaterialForm } from './MaterialForm';
import { MaterialRow } from './MaterialRow';
import { RowList, wantsSuggestions } from './RowList';
import { useDraftSelector, useReportId } from './editorState';

export function MaterialCard({ suggestions }: { suggestions: Suggestions }) {
  const t = useTranslate();
  const reportId = useReportId();
  const { lines, openId } = useDraftSelector(({ report, activeRowId }) => ({
    lines: report.materials,
    openId: activeRowId,
  }));
  const used = new Set(lines.map(({ name }) => clientKey(name)));
  const offered = suggestions
    .matchMaterials('', used.size + MAX_SUGGESTIONS)
    .filter(({ name }) => !used.has(clientKey(name)))
    .slice(0, MAX_SUGGESTIONS);
  const lock = { limit: 'materials', count: lines.length + 1 } as const;
  const fillsOpenLine = lines.some(({ id, name }) => id === openId && isBlank(name));
  return (
    <Card
      flush
      style={longColumn}
      icon="cube-outline"
      title={t('block.materials')}
      aside={<HiddenBlockTag block="materials" />}
    >
      <RowList
        kind="material"
        rows={lines}
        isUnfinished={isUnfinishedMaterial}
        renderRow={(line, open) =>
          open ? (
            <MaterialForm key={line.id} line={line} suggestions={suggestions} />
          ) : (
            <MaterialRow key={line.id} line={line} />
          )
        }
      />
      <AddRow
        testID="add-material"
        label={t('editor.addMaterial')}
        lock={lock}
        onPress={() => addMaterial(reportId)}
      />
      {wantsSuggestions(lines, openId) && (
        <SuggestionChips
          spaced
          kind="material"
          testID="material-suggestion"
          items={offered}
          lock={fillsOpenLine ? undefined : lock}
          onPick={(known) => addMaterial(reportId, known)}
        />
      )}
    </Card>
  );
}
