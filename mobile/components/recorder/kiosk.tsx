import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import {
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { knowsZone, UnknownZone } from '@/components/time/unknown-zone';
import { GlyphButton, PageTitle, Text } from '@/components/ui';
import { heroGradient, sizes, space } from '@/constants/theme';
import { useNoticeSound } from '@/hooks/use-notice-sound';
import { SchemeContext } from '@/hooks/use-palette';
import { useScreenOn } from '@/hooks/use-screen-on';
import { useTapDesk } from '@/hooks/use-tap-desk';
import type { RecorderSetup } from '@/stores/recorder-store';
import { DoorClock } from './door-clock';
import { ExitSheet } from './exit-sheet';
import { NoticeCover } from './notice-cover';
import { QueueBadge } from './queue-badge';
import { TapTarget } from './tap-target';

/** With nothing to go back to, Android's Back would close the app. */
function swallowBack() {
  if (Platform.OS !== 'android') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => listener.remove();
}

export function Kiosk({ setup, token }: { setup: RecorderSetup; token: string }) {
  const { company, notice, waiting, link, readCode } = useTapDesk(setup, token);
  const { width, height } = useWindowDimensions();
  const [leaving, setLeaving] = useState(false);
  useNoticeSound(notice);
  useScreenOn();
  useEffect(() => swallowBack(), []);

  return (
    <SchemeContext value="dark">
      <PageTitle title="Recorder" />
      <StatusBar hidden />
      <LinearGradient role="main" colors={heroGradient} style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <View style={styles.head}>
            <View style={styles.fill}>
              <Text role="heading" variant="title" numberOfLines={width > height ? 1 : 2}>
                {company.name}
              </Text>
              <Text variant="label" numberOfLines={1}>
                {setup.name}
              </Text>
            </View>
            <GlyphButton
              icon="lock"
              label="Leave recorder mode"
              color="onFill"
              onPress={() => setLeaving(true)}
            />
          </View>
          {/* In large text, a warning and its buttons can outgrow a small screen. */}
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.stage, width > height && styles.sideBySide]}
          >
            {knowsZone(company.timeZone) ? (
              <DoorClock timeZone={company.timeZone} />
            ) : (
              <UnknownZone zone={company.timeZone} />
            )}
            <TapTarget withCamera={setup.camera} onCode={readCode} />
          </ScrollView>
        </SafeAreaView>
        {notice && <NoticeCover {...notice} />}
        <QueueBadge waiting={waiting} link={link} />
      </LinearGradient>
      {leaving && !notice && <ExitSheet waiting={waiting} onClose={() => setLeaving(false)} />}
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.lg, paddingBottom: 0 },
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: sizes.target + space.lg,
  },
  sideBySide: { flexDirection: 'row' },
});
