import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { Button } from '../../components/Button';
import { FirstDownloadNotice } from '../../components/FirstDownloadNotice';
import { paneWidth } from '../../components/windowSize';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { FOOTPATH, NIGHTINGALE, SUNFLOWER } from '../../components/stitch/patterns';
import { Text } from '../../components/Text';
import { radius, space, themed } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';

const CARDS = [
  {
    picture: FOOTPATH,
    title: 'A footpath into Ukrainian',
    text: 'Сте́жка means a footpath. This one starts at the alphabet and ends in a conversation at the family table.',
  },
  {
    picture: NIGHTINGALE,
    title: 'Hear it, and know why',
    text: 'Every word is spoken and has its stress marked. Ask about any answer, right or wrong, and get a plain explanation.',
  },
  {
    picture: SUNFLOWER,
    title: 'A little every day',
    text: 'A lesson takes about six minutes and works offline. Games, stories and podcasts keep it fresh.',
  },
];

interface Props {
  onStart: () => void;
  onSignIn: () => void;
}

export function Intro({ onStart, onSignIn }: Props): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = paneWidth(window);
  const carousel = useRef<CarouselRef>(null);
  const [current, setCurrent] = useState(0);
  const isLast = current === CARDS.length - 1;
  const card = CARDS[current];
  useAnnouncement(card && current > 0 ? `${card.title}. ${card.text}` : undefined);

  function showNext() {
    carousel.current?.scrollTo({ index: current + 1, animated: true });
    setCurrent(current + 1);
  }

  const footer = (
    <>
      <Stack aria-hidden row gap="sm" justify="center">
        {CARDS.map(({ title }, index) => (
          <View key={title} style={[styles.dot, index === current && styles.currentDot]} />
        ))}
      </Stack>
      <FirstDownloadNotice />
      <Button label={isLast ? 'Get started' : 'Next'} onPress={isLast ? onStart : showNext} />
      <Button label="I already have an account" kind="quiet" onPress={onSignIn} />
    </>
  );

  return (
    <Screen fixed footer={footer} tallFooter>
      <GestureHandlerRootView>
        <Carousel
          ref={carousel}
          data={CARDS}
          loop={false}
          itemSize={width}
          style={[styles.carousel, { width }]}
          onConfigurePanGesture={pan => pan.activeOffsetX([-10, 10])}
          onSnapToItem={setCurrent}
          renderItem={({ item, index }) => (
            <Stack grow aria-hidden={index !== current}>
              <ScrollView tabIndex={index === current ? 0 : -1} contentContainerStyle={styles.card}>
                <Motif
                  rows={item.picture}
                  size={Math.min(250, (window.height * 0.3) / window.fontScale)}
                />
                <Stack gap="sm">
                  <Text preset="display" heading={1} center>
                    {item.title}
                  </Text>
                  <Text color="muted" center>
                    {item.text}
                  </Text>
                </Stack>
              </ScrollView>
            </Stack>
          )}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const useStyles = themed(colors => ({
  carousel: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xl,
  },
  dot: {
    width: space.sm,
    height: space.sm,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  currentDot: { width: space.xl, backgroundColor: colors.action },
}));
