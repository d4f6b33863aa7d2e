import { memo, useId, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { ClipPath, Defs, G, Image, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import type { SvgNode } from '../engine/export/svg/svgNode';
import { createItemSvg } from '../engine/export/svg/svgTree';
import { MITER_LIMIT, type DisplayItem } from '../engine/render/displayList';

/** On Android, react-native-svg multiplies the miter limit by the screen density. */
const SCREEN_MITER_LIMIT = Platform.OS === 'android' ? MITER_LIMIT / PixelRatio.get() : MITER_LIMIT;

// A gradient reads the props of its direct children, so nodes become elements without a component between them.
function createSvgElement(node: SvgNode, key: number): ReactElement {
  const children = node.children.map(createSvgElement);
  switch (node.tag) {
    case 'g':
      return (
        <G key={key} {...node.attributes}>
          {children}
        </G>
      );
    case 'defs':
      return <Defs key={key}>{children}</Defs>;
    case 'clipPath':
      return (
        <ClipPath key={key} {...node.attributes}>
          {children}
        </ClipPath>
      );
    case 'linearGradient':
      return (
        <LinearGradient key={key} {...node.attributes}>
          {children}
        </LinearGradient>
      );
    case 'radialGradient':
      return (
        <RadialGradient key={key} {...node.attributes}>
          {children}
        </RadialGradient>
      );
    case 'stop':
      return <Stop key={key} {...node.attributes} />;
    case 'path':
      return <Path key={key} {...node.attributes} strokeMiterlimit={SCREEN_MITER_LIMIT} />;
    case 'image':
      return <Image key={key} {...node.attributes} />;
  }
}

/** Returns an id that is unique to the component instance and valid inside `url(#…)`. */
export function useSvgId(): string {
  return `id${useId().replace(/\W/g, '')}`;
}

const ItemArtwork = memo(function ItemArtwork({
  item,
  idPrefix,
}: {
  item: DisplayItem;
  idPrefix: string;
}): ReactElement {
  return createSvgElement(createItemSvg(item, idPrefix), 0);
});

/** Draws `items`, unclipped, inside an `Svg` whose user unit is the millimetre. Unchanged items do not render again. */
export function LabelArtwork({ items }: { items: readonly DisplayItem[] }): ReactElement {
  const idPrefix = useSvgId();
  return (
    <>
      {items.map((item) => (
        <ItemArtwork key={item.elementId} item={item} idPrefix={idPrefix} />
      ))}
    </>
  );
}
