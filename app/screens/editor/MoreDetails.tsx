import { memo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Notice } from '@/components/Card';
import { AddRow } from '@/components/Rows';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/constants/tokens';
import { isBlank } from '@/domain/formats';
import { isDoubtfulEmail } from '@/domain/mail';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { useOnceTrue } from '@/hooks/useOnceTrue';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { setDetails } from '@/stores/reportEdits';

import { useReportId, useReportSelector } from './editorState';

// The row's own height is spacing enough.
const useStyles = makeStyles(() => ({ opener: { marginTop: -SPACE.sm, marginBottom: -SPACE.gutter } }));

function DetailFields() {
  const t = useTranslate();
  const reportId = useReportId();
  const orderReference = useReportSelector((report) => report.orderReference);
  const clientEmail = useReportSelector((report) => report.clientEmail);
  const emailInput = useRef<TextInput>(null);
  const [typingEmail, emailFocus] = useFieldFocus();
  return (
    <>
      <TextField
        testID="order-reference"
        autoCorrect={false}
        label={t('pdf.orderReference')}
        value={orderReference}
        onChangeText={(text) => setDetails(reportId, { orderReference: text })}
        onNext={() => emailInput.current?.focus()}
      />
      <TextField
        ref={emailInput}
        testID="client-email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        label={t('editor.clientEmail')}
        value={clientEmail}
        onChangeText={(text) => setDetails(reportId, { clientEmail: text })}
        {...emailFocus}
      />
      {!typingEmail && isDoubtfulEmail(clientEmail) && (
        <Notice testID="email-hint" text={t('editor.badEmail')} />
      )}
    </>
  );
}

/** Opens by itself when a field is filled. The `short` form does not offer it. */
export const MoreDetails = memo(function MoreDetails({ short }: { short: boolean }) {
  const t = useTranslate();
  const styles = useStyles();
  const [opened, setOpened] = useState(false);
  const filled = useOnceTrue(
    useReportSelector((report) => !isBlank(report.orderReference + report.clientEmail)),
  );
  if (opened || filled) return <DetailFields />;
  if (short) return null;
  return (
    <AddRow
      testID="more-details"
      divided={false}
      label={t('editor.moreDetails')}
      style={styles.opener}
      onPress={() => setOpened(true)}
    />
  );
});
