import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { Icon } from '@/components/Icon';
import { PdfPages } from '@/components/PdfPages';
import { RetryNotice } from '@/components/RetryNotice';
import { FullScreenModal } from '@/components/ScreenLayout';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { TemplateSettings } from '@/domain/templateEdits';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { PAGE } from '@/services/pdf/geometry';
import { useSession } from '@/stores/session';
import { samplePageQuery } from '@/stores/template';

const TYPING_PAUSE_MS = 250;
/** A web view zooms out only so far, so the page is drawn at a phone's width and then shrunk. */
const DRAWN = { width: PAGE.width / 2, height: PAGE.height / 2 };

const useStyles = makeStyles((palette) => ({
  paper: { backgroundColor: palette.paper, borderRadius: SPACE.xs, overflow: 'hidden' },
  drawn: { ...DRAWN, position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  cover: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 6,
    borderRadius: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  badge: { padding: 6, borderRadius: RADIUS.pill, backgroundColor: palette.toast },
}));

/** Follows `value` whenever it has stopped changing for a moment. */
function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

/** A sample report under the user's letterhead, small. A tap shows it large. */
export function SamplePage({ settings, width }: { settings: TemplateSettings; width: number }) {
  const t = useTranslate();
  const styles = useStyles();
  const pro = useSession((session) => session.pro);
  const { data: html, isError, refetch } = useQuery(samplePageQuery(useSettled(settings), pro));
  const [large, setLarge] = useState(false);
  const title = t('sample.title');
  const scale = width / DRAWN.width;
  if (isError) return <RetryNotice text={t('preview.failed')} onRetry={refetch} />;
  return (
    <>
      <View style={[styles.paper, { width, height: Math.floor(DRAWN.height * scale) }]}>
        <View aria-hidden style={[styles.drawn, { transform: [{ scale }] }]}>
          {!!html && <PdfPages thumbnail testID="sample-page" html={html} title={title} />}
        </View>
        <AppPressable
          testID="sample-open"
          aria-label={t('sample.open')}
          style={styles.cover}
          onPress={() => setLarge(true)}
        >
          <View style={styles.badge}>
            <Icon name="expand" color="onToast" size={16} />
          </View>
        </AppPressable>
      </View>
      {large && !!html && (
        <FullScreenModal title={title} onClose={() => setLarge(false)}>
          <PdfPages html={html} title={title} />
        </FullScreenModal>
      )}
    </>
  );
}
