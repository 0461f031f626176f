import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionButton } from '@/components/ActionButton';
import { HStack, longColumn } from '@/components/Stack';
import { SaveFailure } from '@/components/SaveFailure';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { StatusTag } from '@/components/StatusTag';
import { isSigned, reportCaption, UNNUMBERED } from '@/domain/report';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useTranslate } from '@/hooks/useTranslate';
import { reportReference } from '@/services/pdf/reportDocument';
import { currentReport, flushDraft, removeDraft, reportOf, useDraft } from '@/stores/draft';
import { ask, showToast } from '@/stores/feedback';
import { readyToIssue, reopenSigned, repeatForToday } from '@/stores/reportLifecycle';

import type { RouteProps } from '../routes';
import { ScrollToContext, useReportSelector } from './editorState';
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

const OpenStatus = () => <StatusTag testID="report-status" report={useDraft(reportOf)} />;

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
  useEffect(() => () => void flushDraft(), []);

  async function issue(route: 'Signature' | 'Preview') {
    Keyboard.dismiss();
    if (await readyToIssue()) {
      // An Undo must not be on offer to the customer.
      showToast(undefined);
      navigation.navigate(route);
    } else if (useDraft.getState().validationIssue?.kind === 'client') scroller.current?.scrollTo({ y: 0 });
  }
  const confirm = (title: string, message: string, label: string) =>
    ask({ title, message, confirm: label, subject: reportCaption(currentReport()), destructive: true });
  const edit = async () =>
    (await confirm(t('editor.editTitle'), t('editor.editWarning'), t('editor.edit'))) && reopenSigned();
  async function remove() {
    if (
      !(await confirm(
        t('editor.deleteReport'),
        t(signed ? 'editor.deleteSigned' : 'editor.deleteDraft'),
        t('common.delete'),
      ))
    )
      return;
    await removeDraft();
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
            onPress={repeatForToday}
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

export const EditorScreen = (route: RouteProps<'Editor'>) =>
  useDraft((draft) => !!draft.report) ? <OpenReport {...route} /> : null;
