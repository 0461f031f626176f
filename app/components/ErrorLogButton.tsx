import { Platform } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import { backupFiles } from '@/platform/backupFiles';
import { appVersion } from '@/platform/device';
import { loggedErrors } from '@/services/errorLog';
import { runAction } from '@/stores/runAction';

import { ActionButton } from './ActionButton';
import { Notice } from './Card';

async function shareErrorLog(): Promise<void> {
  const file = await backupFiles.create('error-log.json');
  await file.append(
    JSON.stringify({ version: appVersion(), platform: Platform.OS, errors: loggedErrors() }, undefined, 2),
  );
  await file.share();
}

export function ErrorLogButton() {
  const t = useTranslate();

  return (
    <>
      <ActionButton
        kind="tinted"
        testID="share-error-log"
        label={t('about.errorLog')}
        onPress={() => runAction(shareErrorLog, 'failure.share')}
      />
      <Notice tone="secondary" text={t('about.errorLogHint')} />
    </>
  );
}
