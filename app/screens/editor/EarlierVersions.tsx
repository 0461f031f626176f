import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { signedByTitle } from '@/domain/labels';
import { useTranslate } from '@/hooks/useTranslate';

import { useReportSelector } from './editorState';

/** What was signed before each Edit, the latest first. */
export function EarlierVersions({ onOpen }: { onOpen: (revision: number) => void }) {
  const t = useTranslate();
  const versions = useReportSelector((report) => report.earlierVersions);
  if (versions.length === 0) return null;
  return (
    <Card flush icon="archive-outline" title={t('editor.earlierVersions')}>
      {[...versions].reverse().map((version) => (
        <ListRow
          key={version.revision}
          testID="earlier-version"
          title={t('report.revision', { number: version.revision })}
          detail={signedByTitle(version, t)}
          tag={{ label: t('editor.superseded'), tone: 'secondary' }}
          onPress={() => onOpen(version.revision)}
        />
      ))}
    </Card>
  );
}
