// Stands in for react-native-svg. Our pictures and icons need none of its touch handling, and a
// browser's own elements take the same props at a fraction of the cost.

export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';

export default Svg;
