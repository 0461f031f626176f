import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { IconButton } from '@/components/ActionButton';
import { SuggestionChips } from '@/components/SuggestionChips';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { isBlank } from '@/domain/formats';
import { lacksClient } from '@/domain/report';
import { filterByQuery, type Suggestions } from '@/domain/suggestions';
import { useOnceTrue } from '@/hooks/useOnceTrue';
import { useTranslate } from '@/hooks/useTranslate';
import { chooseSite, recogniseClient, setClient, setDetails } from '@/stores/reportEdits';
import { runAction } from '@/stores/runAction';

import { useDraftSelector, useReportId, useReportSelector } from './editorState';

/** More than anyone swipes through; typing reaches the rest. */
const MAX_SITE_CHIPS = 100;

interface FieldProps {
  suggestions: Suggestions;
  /** A filled field offers its suggestions only while it is the one last worked in. */
  active: boolean;
  onActivate: () => void;
}

function ClientField({ suggestions, active, onActivate, onNext }: FieldProps & { onNext: () => void }) {
  const t = useTranslate();
  const reportId = useReportId();
  const clientName = useReportSelector((report) => report.clientName);
  const missing = useDraftSelector((draft) => !!draft.validationIssue && lacksClient(draft.report));
  const client = suggestions.findClient(clientName);
  const typedUnknown = useRef(false);
  // After an import, the older clients take a while to load.
  useEffect(() => {
    if (!client || !typedUnknown.current) return;
    typedUnknown.current = false;
    void runAction(() => recogniseClient(reportId, client));
  }, [reportId, client]);

  function change(name: string) {
    onActivate();
    typedUnknown.current = !suggestions.findClient(name);
    setClient(reportId, suggestions, name);
  }
  return (
    <>
      <TextField
        wrapping
        testID="client-name"
        autoCapitalize="words"
        autoCorrect={false}
        label={t('field.client')}
        value={clientName}
        error={missing && t('common.required')}
        onChangeText={change}
        onNext={onNext}
      />
      {(active || isBlank(clientName)) && (
        <SuggestionChips
          kind="client"
          testID="client-suggestion"
          items={suggestions.matchClients(clientName)}
          onPick={({ name }) => change(name)}
        />
      )}
    </>
  );
}

function SiteField({
  suggestions,
  active,
  onActivate,
  input,
}: FieldProps & { input: RefObject<TextInput | null> }) {
  const t = useTranslate();
  const reportId = useReportId();
  const { siteAddress, sites = [] } = useReportSelector((report) => ({
    siteAddress: report.siteAddress,
    sites: suggestions.findClient(report.clientName)?.sites,
  }));
  function change(typed: string) {
    onActivate();
    setDetails(reportId, { siteAddress: typed });
  }
  function startOver() {
    change('');
    input.current?.focus();
  }
  return (
    <>
      <TextField
        multiline
        ref={input}
        testID="site-address"
        maxLength={INPUT_LIMITS.address}
        label={t('field.site')}
        value={siteAddress}
        onChangeText={change}
        trailing={
          sites.some(({ name }) => name === siteAddress) && (
            <IconButton testID="new-site" icon="close" label={t('editor.newSite')} onPress={startOver} />
          )
        }
      />
      {(active || isBlank(siteAddress)) && (
        <SuggestionChips
          kind="site"
          testID="site-suggestion"
          items={filterByQuery(sites, siteAddress, MAX_SITE_CHIPS)}
          onPick={({ name }) => chooseSite(reportId, name)}
        />
      )}
    </>
  );
}

/** The `short` form leaves out the site until there is one. */
export function ClientFields({ suggestions, short }: { suggestions: Suggestions; short: boolean }) {
  const [active, setActive] = useState<'client' | 'site'>();
  const siteInput = useRef<TextInput>(null);
  const hasSite = useOnceTrue(useReportSelector((report) => !isBlank(report.siteAddress)));
  return (
    <>
      <ClientField
        suggestions={suggestions}
        active={active === 'client'}
        onActivate={() => setActive('client')}
        onNext={() => (siteInput.current ? siteInput.current.focus() : Keyboard.dismiss())}
      />
      {(!short || hasSite) && (
        <SiteField
          suggestions={suggestions}
          active={active === 'site'}
          onActivate={() => setActive('site')}
          input={siteInput}
        />
      )}
    </>
  );
}
