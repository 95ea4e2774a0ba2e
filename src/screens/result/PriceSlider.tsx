import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { getPlotInsets } from '@/components/charts/AxisLabels';
import { playSelectionHaptic } from '@/components/feedback/haptics';
import { clampValue, createScale } from '@/logic/chartScale';
import { radius, size } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import {
  getAdjacentPrice,
  snapPrice,
  ZONE_ACCENTS,
  type ExplorerGeometry,
} from './explorerGeometry';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
/** A touch that moves less than this sideways is a tap or the start of a scroll. */
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PriceSliderProps {
  label: string;
  geometry: ExplorerGeometry;
  price: number;
  priceText: string;
  onChange: (price: number) => void;
}

/** Its track is aligned with the x axis of the chart above it. */
export function PriceSlider({ label, geometry, price, priceText, onChange }: PriceSliderProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const gesture = useRef({ sliderPageX: 0, startPageX: 0, isDragging: false });
  const { xAxis, yAxis, zones, snapPrices, sliderStep } = geometry;
  const insets = getPlotInsets(yAxis);
  const track = { min: insets.left, max: Math.max(width - insets.right, insets.left) };
  const toX = createScale(xAxis, track.min, track.max);
  const toPrice = createScale(track, xAxis.min, xAxis.max);

  function startGesture({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) {
    gesture.current = { sliderPageX: pageX - locationX, startPageX: pageX, isDragging: false };
  }

  function moveThumb({ nativeEvent }: GestureResponderEvent) {
    const x = clampValue(nativeEvent.pageX - gesture.current.sliderPageX, track);
    const newPrice = snapPrice(toPrice(x), geometry);
    if (newPrice === price) return;
    if (snapPrices.includes(newPrice)) playSelectionHaptic();
    onChange(newPrice);
  }

  function continueGesture(event: GestureResponderEvent) {
    if (Math.abs(event.nativeEvent.pageX - gesture.current.startPageX) > DRAG_THRESHOLD) {
      gesture.current.isDragging = true;
    }
    if (gesture.current.isDragging) moveThumb(event);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(createScale(xAxis, 0, 100)(price))}
      aria-valuetext={priceText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(
          getAdjacentPrice(price, nativeEvent.actionName === 'increment' ? 1 : -1, sliderStep),
        )
      }
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => !gesture.current.isDragging}
      onResponderGrant={startGesture}
      onResponderMove={continueGesture}
      onResponderRelease={moveThumb}
      style={styles.slider}
    >
      {zones.map(({ minPrice, maxPrice, kind }) => (
        <View
          key={minPrice}
          style={[
            styles.track,
            {
              left: toX(minPrice),
              width: toX(maxPrice) - toX(minPrice),
              backgroundColor: palette.fill[ZONE_ACCENTS[kind]],
            },
          ]}
        />
      ))}
      <View
        style={[
          styles.thumb,
          {
            left: toX(price) - THUMB_SIZE / 2,
            borderColor: palette.fill.blue,
            backgroundColor: palette.text.onButton,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With "box-only", locationX is relative to the slider and never to the thumb.
  slider: {
    height: size.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  track: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 4,
  },
});
