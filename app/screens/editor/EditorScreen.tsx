import { useCallback, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionButton } from '@/components/ActionButton';
import { HStack, longColumn } from '@/components/Stack';
import { QueryState } from '@/components/QueryState';
import { SaveFailure } from '@/components/SaveFailure';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { StatusTag } from '@/components/StatusTag';
import { UNNUMBERED } from '@/domain/numbering';
import { isSigned, reportCaption } from '@/domain/report';
import { useOpenReport } from '@/hooks/useOpenReport';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useTranslate } from '@/hooks/useTranslate';
import { reportReference } from '@/services/pdf/reportDocument';
import { deleteReport, getDraft, getReport } from '@/stores/draft';
import { ask, showToast } from '@/stores/feedback';
import { readyToIssue, reopenSigned, repeatForToday } from '@/stores/reportLifecycle';

import type { RouteProps } from '../routes';
import { ReportIdContext, ScrollToContext, useReportSelector } from './editorState';
import { HeadCard } from './HeadCard';
import { MaterialCard } from './MaterialCard';
import { NotesCard } from './NotesCard';
import { SignedReport } from './SignedReport';
import { TaskCard } from './TaskCard';
import { TimeCard } from './TimeCard';

function DraftForm({ id }: { id: string }) {
  const suggestions = useSuggestions(id);
  return (
    <>
      <HeadCard suggestions={suggestions} />
      <TimeCard suggestions={suggestions} />
      <MaterialCard suggestions={suggestions} />
      <TaskCard />
      <NotesCard />
    </>
  );
}

const OpenStatus = () => <StatusTag testID="report-status" report={useReportSelector((report) => report)} />;

function OpenReport({ navigation }: RouteProps<'Editor'>) {
  const t = useTranslate();
  const { id, signed, stored, title } = useReportSelector((report) => ({
    id: report.id,
    signed: isSigned(report),
    stored: report.number !== UNNUMBERED,
    title: report.number === UNNUMBERED ? t('home.newReport') : reportReference(report, t),
  }));
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (content.current)
      view.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - 80 }));
  }, []);

  async function issue(route: 'Signature' | 'Preview') {
    Keyboard.dismiss();
    if (await readyToIssue(id)) {
      // An Undo must not be on offer to the customer.
      showToast(undefined);
      if (route === 'Signature') navigation.navigate(route, { reportId: id });
      else navigation.navigate(route, { kind: 'report', reportId: id });
    } else if (getDraft(id).validationIssue?.kind === 'client') scroller.current?.scrollTo({ y: 0 });
  }
  const confirm = (title: string, message: string, label: string) =>
    ask({ title, message, confirm: label, subject: reportCaption(getReport(id)), destructive: true });
  const edit = async () =>
    (await confirm(t('editor.editTitle'), t('editor.editWarning'), t('editor.edit'))) && reopenSigned(id);
  async function remove() {
    if (
      !(await confirm(
        t('editor.deleteReport'),
        t(signed ? 'editor.deleteSigned' : 'editor.deleteDraft'),
        t('common.delete'),
      ))
    )
      return;
    await deleteReport(id);
    navigation.goBack();
  }

  const footer = (
    <>
      <SaveFailure />
      <HStack wrap>
        {signed && (
          <ActionButton half kind="tinted" testID="edit-signed" label={t('editor.edit')} onPress={edit} />
        )}
        <ActionButton
          half
          kind={signed ? 'filled' : 'tinted'}
          testID="create-pdf"
          label={t('editor.createPdf')}
          onPress={() => issue('Preview')}
        />
        {!signed && (
          <ActionButton half testID="sign" label={t('editor.sign')} onPress={() => issue('Signature')} />
        )}
      </HStack>
    </>
  );
  return (
    <ScreenLayout title={title} onBack={navigation.goBack} footer={footer} subtitle={<OpenStatus />}>
      <ScrollBody key={`${id}:${signed}`} ref={scroller}>
        <View ref={content} collapsable={false} style={[longColumn, { gap: 12 }]}>
          <ScrollToContext value={scrollToView}>
            {signed ? <SignedReport /> : <DraftForm id={id} />}
          </ScrollToContext>
        </View>
        {stored && (
          <ActionButton
            kind="tinted"
            testID="repeat-report"
            icon="copy-outline"
            label={t('editor.repeat')}
            onPress={() => repeatForToday(id, (reportId) => navigation.setParams({ reportId }))}
          />
        )}
        {stored && (
          <ActionButton
            kind="tinted"
            tone="error"
            testID="delete-report"
            icon="trash-outline"
            label={t('editor.deleteReport')}
            onPress={remove}
          />
        )}
      </ScrollBody>
    </ScreenLayout>
  );
}

export function EditorScreen(props: RouteProps<'Editor'>) {
  const t = useTranslate();
  const { reportId } = props.route.params;
  const { isOpen, query } = useOpenReport(reportId);
  return isOpen ? (
    <ReportIdContext key={reportId} value={reportId}>
      <OpenReport {...props} />
    </ReportIdContext>
  ) : (
    <ScreenLayout title={t('report.word')} onBack={props.navigation.goBack}>
      <ScrollBody>
        <QueryState query={query} />
      </ScrollBody>
    </ScreenLayout>
  );
}
