import { readFileSync } from 'node:fs';

export interface Icon {
  /** Relative to the project root. */
  outputPath: string;
  widthPx: number;
  /** x, y, width and height in the artwork's own coordinates. */
  viewBox: [number, number, number, number];
  markup: string;
}

const ANDROID_WIDGET_RESOURCES = 'modules/today-widget/android/src/main/res';
const FACE_FEATURE_COLOR = '#3A2414';

/** Returns the contents of an artwork's root element. */
function readArt(name: string): string {
  return readFileSync(`assets/art/${name}.svg`, 'utf8').replace(/<\/?svg[^>]*>/g, '');
}

/** The app icon's mascot is its only top-level group, and that group's first shape is the body. */
function createHead(): string {
  return `<style>#head > :not(g), #head > g > :first-child { display: none }</style>
    <g id="head">${readArt('app-icon')}</g>`;
}

/** Android tints these icons by their alpha channel, so the face is cut out of the head. */
function createSilhouette(): string {
  return `<style>
      mask [fill]:not([fill='none']) { fill: white }
      mask #head [fill='${FACE_FEATURE_COLOR}'] { fill: black }
      mask [stroke] { stroke: black; stroke-width: 5 }
    </style>
    <mask id="silhouette">${createHead()}</mask>
    <rect width="200" height="200" fill="white" mask="url(#silhouette)" />`;
}

/** The launcher crops and shifts the layer, so the water continues past the icon's edges. */
function createAdaptiveForeground(): string {
  const art = readArt('app-icon');
  return `<style>.layer > rect, .water > :not(path) { display: none }</style>
    <g class="layer">${art}</g>
    <g class="water" transform="translate(-100 0)">${art}</g>
    <g class="water" transform="translate(100 0)">${art}</g>
    <rect x="-100" y="190" width="400" height="100" fill="#7FD2DE" />`;
}

function createSplash(outputPath: string, sceneName: string): Icon {
  const markup = `<clipPath id="disc"><circle cx="195" cy="270" r="195" /></clipPath>
    <g clip-path="url(#disc)">${readArt(sceneName)}</g>`;
  return { outputPath, widthPx: 720, viewBox: [0, 75, 390, 390], markup };
}

function createWidgetScene(outputPath: string, sceneName: string, widthPx: number): Icon {
  return { outputPath, widthPx, viewBox: [0, 62, 390, 390], markup: readArt(sceneName) };
}

function createWatchMascot(pose: string): Icon {
  return {
    outputPath: `assets/icons/watch-mascot-${pose}.png`,
    widthPx: 150,
    viewBox: [0, 0, 200, 254],
    markup: readArt(`mascot-${pose}`),
  };
}

export function createIconCatalog(): Icon[] {
  return [
    {
      outputPath: 'assets/icons/icon.png',
      widthPx: 1024,
      viewBox: [0, 0, 200, 200],
      markup: readArt('app-icon'),
    },
    {
      outputPath: 'assets/icons/adaptive-icon.png',
      widthPx: 1024,
      viewBox: [-50, -50, 300, 300],
      markup: createAdaptiveForeground(),
    },
    {
      outputPath: 'assets/icons/monochrome-icon.png',
      widthPx: 1024,
      viewBox: [-40, -52, 280, 280],
      markup: createSilhouette(),
    },
    {
      outputPath: 'assets/icons/notification-icon.png',
      widthPx: 96,
      viewBox: [26, 12, 148, 148],
      markup: createSilhouette(),
    },
    {
      outputPath: 'assets/icons/watch-mascot-face.png',
      widthPx: 96,
      viewBox: [44, 14, 112, 144],
      markup: createHead(),
    },
    createWatchMascot('seated'),
    createWatchMascot('celebrate'),
    createSplash('assets/icons/splash-light.png', 'scene-morning'),
    createSplash('assets/icons/splash-dark.png', 'scene-night'),
    // WidgetKit refuses an image that is much larger than the widget, which is at most 170 pt wide.
    createWidgetScene('assets/icons/widget-light-2x.png', 'scene-morning', 340),
    createWidgetScene('assets/icons/widget-light-3x.png', 'scene-morning', 510),
    createWidgetScene('assets/icons/widget-dark-2x.png', 'scene-night', 340),
    createWidgetScene('assets/icons/widget-dark-3x.png', 'scene-night', 510),
    createWidgetScene(
      `${ANDROID_WIDGET_RESOURCES}/drawable-nodpi/today_widget_scene.png`,
      'scene-morning',
      640,
    ),
    createWidgetScene(
      `${ANDROID_WIDGET_RESOURCES}/drawable-night-nodpi/today_widget_scene.png`,
      'scene-night',
      640,
    ),
  ];
}
