import { ActionButton } from '@/components/ActionButton';
import { longColumn } from '@/components/Stack';
import { Card } from '@/components/Card';
import { Chip, ChipStrip } from '@/components/Chips';
import { isEmptyMaterial } from '@/domain/material';
import { filterByQuery, type Suggestions } from '@/domain/suggestions';
import { useTranslate } from '@/hooks/useTranslate';
import { addMaterial } from '@/stores/rowEdits';

import { MaterialRow } from './MaterialRow';
import { useReportId, useReportSelector } from './editorState';

export function MaterialCard({ suggestions }: { suggestions: Suggestions }) {
  const t = useTranslate();
  const reportId = useReportId();
  const lines = useReportSelector((report) => report.materials);
  const used = new Set(lines.map(({ name }) => name));
  const offered = filterByQuery(
    suggestions.materials.filter(({ name }) => !used.has(name)),
    '',
  );
  const lock = { limit: 'materials', count: lines.length + 1 } as const;
  const fillsEmptyRow = lines.slice(-1).some(isEmptyMaterial);
  return (
    <Card style={longColumn} icon="cube-outline" title={t('block.materials')}>
      {lines.map((line) => (
        <MaterialRow key={line.id} line={line} known={suggestions.materials} />
      ))}
      <ChipStrip>
        {offered.map(({ name, unit }) => (
          <Chip
            key={name}
            testID="material-suggestion"
            label={name}
            lock={fillsEmptyRow ? undefined : lock}
            onPress={() => addMaterial(reportId, { name, unit })}
          />
        ))}
      </ChipStrip>
      <ActionButton
        kind="tinted"
        testID="add-material"
        icon="add"
        label={t('editor.addMaterial')}
        lock={lock}
        onPress={() => addMaterial(reportId)}
      />
    </Card>
  );
}
