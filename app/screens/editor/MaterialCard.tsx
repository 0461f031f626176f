import { ActionButton } from '@/components/ActionButton';
import { longColumn } from '@/components/Arrangement';
import { Card } from '@/components/Card';
import { Chip, ChipStrip } from '@/components/Chips';
import { isEmptyMaterial } from '@/domain/material';
import { narrow, type Memory } from '@/domain/suggestions';
import { useWords } from '@/hooks/useWords';
import { addMaterial } from '@/stores/rowEdits';

import { useReportPart } from './editorState';
import { MaterialRow } from './MaterialRow';

export function MaterialCard({ memory }: { memory: Memory }) {
  const t = useWords();
  const lines = useReportPart((report) => report.materials);
  const used = new Set(lines.map(({ name }) => name));
  const offered = narrow(
    memory.materials.filter(({ name }) => !used.has(name)),
    '',
  );
  const lock = { limit: 'materials', count: lines.length + 1 } as const;
  const fillsEmptyRow = lines.slice(-1).some(isEmptyMaterial);
  return (
    <Card style={longColumn} icon="cube-outline" title={t('block.materials')}>
      {lines.map((line) => (
        <MaterialRow key={line.id} line={line} known={memory.materials} />
      ))}
      <ChipStrip>
        {offered.map(({ name, unit }) => (
          <Chip
            key={name}
            testID="material-suggestion"
            label={name}
            lock={fillsEmptyRow ? undefined : lock}
            onPress={() => addMaterial({ name, unit })}
          />
        ))}
      </ChipStrip>
      <ActionButton
        kind="tinted"
        testID="add-material"
        icon="add"
        label={t('editor.addMaterial')}
        lock={lock}
        onPress={() => addMaterial()}
      />
    </Card>
  );
}
