// The five styles: their page, type and choices. Lengths are in points of the page, whatever the phone.
import type { ExportPreset } from '../types/model';
import type { Size } from '../types/rendering';
import type { PaletteName } from './palettes';

export type StyleName = ExportPreset['style'];
export type Output = 'images' | 'pdf' | 'video';
export type Face = 'book' | 'till' | 'news' | 'typewriter';
export type Material =
  | 'laid'
  | 'folded'
  | 'thermal'
  | 'creased'
  | 'matte'
  | 'brushed'
  | 'pulp'
  | 'aged'
  | 'linen'
  | 'stained';

export const FONT_SIZES = { least: 12, most: 28 };
export const COLUMN_GAP = 22;

/** The margins round a layout's text. */
export interface Layout {
  left: number;
  right: number;
  top: number;
  /** The first page's, where its heading is taller. */
  firstTop?: number;
  bottom: number;
  columns?: number;
  centred?: boolean;
}

export const LAYOUTS = {
  ruled: { left: 42, right: 42, firstTop: 118, top: 62, bottom: 54 },
  airmail: { left: 40, right: 40, firstTop: 124, top: 62, bottom: 54 },
  itemised: { left: 38, right: 38, top: 0, bottom: 0 },
  ticket: { left: 42, right: 42, top: 0, bottom: 0, centred: true },
  pocket: { left: 44, right: 44, top: 124, bottom: 250 },
  tall: { left: 44, right: 44, top: 124, bottom: 106 },
  columns: {
    left: 28,
    right: 28,
    firstTop: 146,
    top: 66,
    bottom: 46,
    columns: 2,
  },
  feature: { left: 52, right: 52, firstTop: 146, top: 66, bottom: 46 },
  catalogue: { left: 106, right: 40, top: 92, bottom: 62 },
  dossier: { left: 42, right: 42, top: 104, bottom: 54 },
} satisfies Record<string, Layout>;

export type LayoutName = keyof typeof LAYOUTS;

interface Style extends Size {
  /** Pixels a point in a saved page, where that is not the usual three. */
  density?: number;
  face: Face;
  fontSize: number;
  /** Line height, as a multiple of the font size. */
  leading: number;
  palettes: PaletteName[];
  layouts: LayoutName[];
  materials: Material[];
  /** The white border of a photo. */
  mat?: number;
  /** A line is left for a rule under the title. */
  ruledTitle?: boolean;
  /** A short title runs across the page, in large type. */
  headline?: boolean;
  /** One strip with these ends, whose slices are only as tall as what they hold. */
  strip?: { head: number; foot: number };
  video?: boolean;
}

export const STYLES: Record<StyleName, Style> = {
  letter: {
    width: 360,
    height: 510,
    face: 'book',
    fontSize: 15,
    leading: 1.75,
    palettes: ['ivory', 'sky', 'blush'],
    layouts: ['airmail', 'ruled'],
    materials: ['laid', 'folded'],
    mat: 5,
    video: true,
  },
  receipt: {
    width: 300,
    // The most that stays within a slice's 2,000 px, however the phone rounds.
    height: 799,
    density: 2.5,
    face: 'till',
    fontSize: 13,
    leading: 1.55,
    palettes: ['white', 'canary', 'rose'],
    layouts: ['itemised', 'ticket'],
    materials: ['thermal', 'creased'],
    ruledTitle: true,
    strip: { head: 150, foot: 200 },
  },
  calculator: {
    width: 360,
    height: 640,
    face: 'till',
    fontSize: 15,
    leading: 1.5,
    palettes: ['classic', 'amber', 'mint'],
    layouts: ['pocket', 'tall'],
    materials: ['matte', 'brushed'],
    ruledTitle: true,
    video: true,
  },
  newspaper: {
    width: 480,
    height: 680,
    face: 'news',
    fontSize: 16,
    leading: 1.45,
    palettes: ['newsprint', 'salmon', 'evening'],
    layouts: ['columns', 'feature'],
    materials: ['pulp', 'aged'],
    headline: true,
  },
  archiveCard: {
    width: 480,
    height: 360,
    face: 'typewriter',
    fontSize: 14,
    leading: 1.6,
    palettes: ['manila', 'index', 'sage'],
    layouts: ['catalogue', 'dossier'],
    materials: ['linen', 'stained'],
    mat: 4,
  },
};

export const STYLE_NAMES = Object.keys(STYLES) as StyleName[];

export function pixelsOf(style: StyleName, { width, height }: Size): Size {
  const { density = 3 } = STYLES[style];
  return { width: width * density, height: Math.round(height * density) };
}

/** Everything that a preset stores. */
export interface Setup {
  style: StyleName;
  palette: PaletteName;
  layout: LayoutName;
  material: Material;
  fontSize: number;
  interleaveImages: boolean;
}

const among = <Name extends string>(names: Name[], wanted?: string): Name =>
  names.find(name => name === wanted) ?? names[0];

/** A choice that is left out, or that the style does not offer, takes the style's default. */
export function setupOf(
  wanted: Partial<ExportPreset> & Pick<ExportPreset, 'style'>,
): Setup {
  const style = STYLES[wanted.style];
  return {
    style: wanted.style,
    palette: among(style.palettes, wanted.palette),
    layout: among(style.layouts, wanted.layout),
    material: among(style.materials, wanted.material),
    fontSize: wanted.fontSize ?? style.fontSize,
    interleaveImages: wanted.interleaveImages ?? true,
  };
}
