import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GlyphButton, Icon, PageTitle, Text } from '@/components/ui';
import { heroGradient, radius, sizes, space } from '@/constants/theme';
import { useNoticeSound } from '@/hooks/use-notice-sound';
import { SchemeContext, usePalette } from '@/hooks/use-palette';
import { useScreenOn } from '@/hooks/use-screen-on';
import { useTapDesk } from '@/hooks/use-tap-desk';
import type { RecorderSetup } from '@/stores/recorder-store';
import { DoorClock } from './door-clock';
import { ExitSheet } from './exit-sheet';
import { NoticeCover } from './notice-cover';
import { TapTarget } from './tap-target';

/** With nothing to go back to, Android's Back would close the app. */
function swallowBack() {
  if (Platform.OS !== 'android') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => listener.remove();
}

function QueueBadge({ waiting, online }: { waiting: number; online: boolean }) {
  const palette = usePalette();
  if (online && waiting === 0) return null;
  const tone = waiting > 0 ? 'warning' : 'neutral';
  return (
    <SafeAreaView edges={['bottom']} style={styles.foot}>
      <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}>
        <Icon name={online ? 'cloud-upload' : 'cloud-off'} color={tone} />
        <Text variant="heading" color={tone} tabular>
          {waiting > 0 ? `${waiting} waiting` : 'Offline, taps are saved'}
        </Text>
      </View>
    </SafeAreaView>
  );
}

export function Kiosk({ setup, token }: { setup: RecorderSetup; token: string }) {
  const { company, notice, waiting, online, readCode } = useTapDesk(setup, token);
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
              <Text role="heading" variant="title" numberOfLines={1}>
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
          <View style={[styles.stage, width > height && styles.sideBySide]}>
            <DoorClock timeZone={company.timeZone} />
            <TapTarget withCamera={setup.camera} onCode={readCode} />
          </View>
        </SafeAreaView>
        {notice && <NoticeCover {...notice} />}
        <QueueBadge waiting={waiting} online={online} />
      </LinearGradient>
      {leaving && !notice && <ExitSheet waiting={waiting} onClose={() => setLeaving(false)} />}
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.lg, paddingBottom: 0 },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: sizes.target + space.lg,
  },
  sideBySide: { flexDirection: 'row' },
  foot: { position: 'absolute', bottom: space.lg, alignSelf: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
});
