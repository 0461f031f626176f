import { memo } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { HStack } from '@/components/Stack';
import { setupOf, useSession } from '@/stores/session';

import { useReportSelector } from './editorState';

/** Names the report's company where there are several. */
export const CompanyLine = memo(function CompanyLine() {
  const { companies } = useSession(setupOf);
  const name = useReportSelector(
    ({ frozen, companyId }) => (frozen?.company ?? companies.find(({ id }) => id === companyId))?.name,
  );
  if (companies.length < 2) return null;
  return (
    <HStack>
      <Icon name="business-outline" color="secondary" size={16} />
      <AppText testID="report-company-name" variant="tag" tone="secondary">
        {name}
      </AppText>
    </HStack>
  );
});
