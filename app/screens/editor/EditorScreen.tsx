import { useCallback, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { QueryState } from '@/components/QueryState';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { longColumn } from '@/components/Stack';
import { StatusLabel } from '@/components/StatusTag';
import { SPACE } from '@/constants/tokens';
import { reportReference } from '@/domain/labels';
import { UNNUMBERED } from '@/domain/numbering';
import { isSigned, statusOf } from '@/domain/report';
import { useOpenReport } from '@/hooks/useOpenReport';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { getDraft } from '@/stores/draft';
import { showToast } from '@/stores/feedback';
import { readyToClose, readyToIssue } from '@/stores/reportLifecycle';

import { prepareEditor } from '../openInEditor';
import type { RouteProps } from '../routes';
import { DraftForm } from './DraftForm';
import { EarlierVersions } from './EarlierVersions';
import { EditorFooter } from './EditorFooter';
import { ReportIdContext, ScrollToContext, useDraftSelector, useReportSelector } from './editorState';
import { ReportMenu } from './ReportMenu';
import { SignedReport } from './SignedReport';

/** What stays in view above a row that is scrolled to. */
const SCROLL_MARGIN = 80;

const useStyles = makeStyles(() => ({ cards: { ...longColumn, gap: SPACE.sm } }));

function StatusLine() {
  const t = useTranslate();
  const status = useReportSelector(statusOf);
  const remarks = useDraftSelector(({ report, saveFailed }) => [
    report.billedAt && t('billed.yes'),
    saveFailed
      ? t('editor.notSaved')
      : report.status === 'draft' && !report.billedAt && report.number !== UNNUMBERED && t('editor.saved'),
  ]);
  return (
    <AppText testID="report-state" variant="small" tone="secondary">
      <StatusLabel testID="report-status" {...status} />
      {remarks.map((remark) => (remark ? ` · ${remark}` : '')).join('')}
    </AppText>
  );
}

function OpenReport({ navigation }: RouteProps<'Editor'>) {
  const t = useTranslate();
  const styles = useStyles();
  const { id, signed, isDay, title } = useReportSelector((report) => ({
    id: report.id,
    signed: isSigned(report),
    isDay: report.type === 'day',
    title: report.number === UNNUMBERED ? t('home.newReport') : reportReference(report, t),
  }));
  const [expanded, setExpanded] = useState(false);
  const expand = useCallback(() => setExpanded(true), []);
  const short = isDay && !expanded;
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (content.current)
      view.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - SCROLL_MARGIN }));
  }, []);

  function showToCustomer(route: 'Signature' | 'Preview', earlierRevision?: number) {
    // An Undo must not be on offer there.
    showToast(undefined);
    if (route === 'Signature') navigation.navigate(route, { reportId: id });
    else navigation.navigate(route, { kind: 'report', reportId: id, earlierRevision });
  }
  async function issue(route: 'Signature' | 'Preview') {
    Keyboard.dismiss();
    if (await readyToIssue(id)) showToCustomer(route);
    else if (getDraft(id).validationIssue?.kind === 'client') scroller.current?.scrollTo({ y: 0 });
  }
  async function showCopy(reportId: string) {
    await prepareEditor(reportId);
    if (navigation.isFocused()) navigation.setParams({ reportId });
  }
  async function finish() {
    Keyboard.dismiss();
    if (await readyToClose(id)) navigation.goBack();
  }

  return (
    <ScreenLayout
      title={title}
      subtitle={<StatusLine />}
      onBack={navigation.goBack}
      action={<ReportMenu title={title} onRepeated={showCopy} onDeleted={navigation.goBack} />}
      footer={
        <EditorFooter
          short={short}
          onCreatePdf={() => issue('Preview')}
          onSign={() => issue('Signature')}
          onDone={finish}
        />
      }
    >
      <ScrollBody key={String(signed)} ref={scroller}>
        <View ref={content} testID="report-body" collapsable={false} style={styles.cards}>
          <ScrollToContext value={scrollToView}>
            {signed ? <SignedReport /> : <DraftForm short={short} onExpand={expand} />}
          </ScrollToContext>
          <EarlierVersions onOpen={(revision) => showToCustomer('Preview', revision)} />
        </View>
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
