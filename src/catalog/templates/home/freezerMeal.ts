import { createDecoration, createPathShape, createShape, createText } from '../elements';
import { createLinearFill, WHITE } from '../fills';
import { outlineStroke } from '../pathOutline';
import { drawCircle, drawEllipse, drawLeaf, drawRectangle, drawSymbol } from '../pathShapes';
import { createMirroredPair, repeatAlongLine } from '../pathTransforms';
import type { Template, TemplateElement } from '../template';

const NAVY = '#16304f';
const BLUE = '#1c6596';
const ICE = '#a9dcf0';
const RED = '#e8503a';
const PENGUIN_X = 12.5;
const CAPTION = { font: 'roboto-condensed', size: 6, weight: 700, letterSpacing: 0.1, fill: BLUE } as const;
const HANDWRITING = { font: 'caveat', size: 12, weight: 700, lineHeight: 1, fill: NAVY } as const;

const BODY = 'M12.5 11C17 11 18 15 18 19C20.6 26 19 31.4 12.5 31.4S4.4 26 7 19C7 15 8 11 12.5 11Z';
const BELLY = 'M12.5 15.4C14 12.4 17.2 14 16.6 19C18.6 26 17 30.4 12.5 30.4S6.4 26 8.4 19C7.8 14 11 12.4 12.5 15.4Z';

function createField(caption: string, value: string, top: number): TemplateElement[] {
  return [
    createText(caption, [25.5, top + 1.6, 11, 2.8], CAPTION),
    createText(value, [37.4, top, 23, 4.6], HANDWRITING),
  ];
}

export const freezerMeal: Template = {
  id: 'freezerMeal',
  media: { stockId: 'avery-l7160' },
  createElements: () => [
    createShape('sky', [2.5, 2.5, 20, 33.1], { cornerRadius: 2, fill: createLinearFill(['#4fb0dd', '#d3f0fa']) }),
    createDecoration('snow', [
      [WHITE, drawSymbol('snowflake', [6.6, 7], 5), drawSymbol('snowflake', [18.8, 9], 3.6)],
      [WHITE, drawCircle([13, 5.6], 0.45), drawCircle([4.6, 14.4], 0.4), drawCircle([20.4, 15], 0.35)],
      [BLUE, 'M2.5 30.4H22.5V33.6a2 2 0 0 1-2 2H4.5a2 2 0 0 1-2-2Z'],
      [ICE, 'M4 31.2H21v1.2L17 34.2H8L4 32.4Z'],
      [WHITE, 'M4 31.2L7 29.4H18.4L21 31.2L17 33H8Z'],
    ]),
    createDecoration('animal', [
      [NAVY, BODY, ...createMirroredPair(drawLeaf([7.8, 19.4], 8.2, 2.5, -148), PENGUIN_X)],
      [WHITE, BELLY],
      ['#f9c2bb', ...createMirroredPair(drawCircle([9.6, 17.5], 0.7), PENGUIN_X)],
      [NAVY, ...createMirroredPair(drawCircle([10.5, 16.1], 0.52), PENGUIN_X)],
      [
        '#f7a325',
        'M11.4 17Q12.5 16.3 13.6 17L12.5 18.4Z',
        ...createMirroredPair(drawEllipse([10, 31.2], 1.8, 0.75), PENGUIN_X),
      ],
      ['#c73a28', 'M14 20.6L16.4 20L17.2 26L14.6 26.4Z'],
      [RED, 'M6.9 18.4Q12.5 20.4 18.1 18.4Q19 19.4 18.6 20.5Q12.5 22.8 6.4 20.5Q6 19.4 6.9 18.4Z'],
      [WHITE, outlineStroke('M14.4 24.3L16.9 23.9M14.5 25.3L17.1 24.9', 0.4)],
    ]),
    createPathShape('writingLine', [repeatAlongLine(drawRectangle([25.5, 21.4, 35, 0.25]), 3, [0, 6.6])], {
      fill: ICE,
    }),
    createText('FROM THE FREEZER', [25.5, 3.8, 35, 2.8], { ...CAPTION, letterSpacing: 0.2, fill: '#c73a28' }),
    createText('Beef ragù', [25.5, 6.8, 35, 7.8], {
      font: 'roboto-slab',
      size: 20,
      weight: 700,
      lineHeight: 1,
      fill: NAVY,
    }),
    ...createField('FROZEN', '14 January', 16.4),
    ...createField('EAT BY', '14 April', 23),
    ...createField('SERVES', '4, with pasta', 29.6),
  ],
};
