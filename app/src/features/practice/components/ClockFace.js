import { formatTime } from '@fole/core/src/practice/clock.js';
import { View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../../shared/theme';

const MINUTES = Array.from({ length: 60 }, (_, minute) => minute);
const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const MIN_DETAILED_SIZE = 120;

/** The point at `radius` from the centre, `turns` (0 to 1) clockwise from twelve. */
const getPoint = (turns, radius) => ({
  x: radius * Math.sin(2 * Math.PI * turns),
  y: -radius * Math.cos(2 * Math.PI * turns),
});

function RadialLine({ turns, innerRadius = 0, outerRadius, width, color }) {
  const start = getPoint(turns, innerRadius);
  const end = getPoint(turns, outerRadius);
  return (
    <Line
      x1={start.x}
      y1={start.y}
      x2={end.x}
      y2={end.y}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );
}

/** An analogue clock. Below `MIN_DETAILED_SIZE` it omits the numerals and minute ticks. */
export function ClockFace({ time, size, ...props }) {
  const { colors } = useTheme();
  const isDetailed = size >= MIN_DETAILED_SIZE;

  function renderNumeral(hour) {
    const { x, y } = getPoint(hour / 12, 32);
    return (
      <SvgText
        key={hour}
        x={x}
        y={y + 3}
        fill={colors.heading}
        fontFamily={fonts.bold}
        fontSize={8.5}
        textAnchor="middle"
      >
        {hour}
      </SvgText>
    );
  }

  function renderTick(minute) {
    const shape =
      minute % 5 === 0
        ? { innerRadius: isDetailed ? 39.5 : 37, width: 1.6 }
        : { innerRadius: 41.5, width: 0.5 };
    return (
      <RadialLine
        key={minute}
        turns={minute / 60}
        outerRadius={42.5}
        color={colors.outline}
        {...shape}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={`A clock at ${formatTime(time)}`} {...props}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={47.5} fill={colors.card} stroke={colors.progress} strokeWidth={5} />
        {MINUTES.filter((minute) => isDetailed || minute % 5 === 0).map(renderTick)}
        {isDetailed && HOURS.map(renderNumeral)}
        <RadialLine
          turns={(time.hour + time.minute / 60) / 12}
          outerRadius={isDetailed ? 17 : 20}
          width={4.5}
          color={colors.heading}
        />
        <RadialLine
          turns={time.minute / 60}
          outerRadius={isDetailed ? 26.5 : 33}
          width={2.5}
          color={colors.flame}
        />
        <Circle r={3.4} fill={colors.heading} />
      </Svg>
    </View>
  );
}
