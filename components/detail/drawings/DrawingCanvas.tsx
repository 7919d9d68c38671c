import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';
import {BORDER_RADIUS, PAGE_PADDING} from '../../../stylesheets/metrics';
import type {ColorToken} from '../../../stylesheets/themes';
import {CaptionText, RowTitle} from '../../../stylesheets/typography';

/** A value and its label. `x`, `y` and `width` are in canvas units. */
interface Annotation {
  x: number;
  y: number;
  width: number;
  align?: 'center' | 'right';
  label?: string;
  /** Null omits the annotation. */
  value: string | null;
  isKeyFigure?: boolean;
}

interface DrawingCanvasProps {
  background: ColorToken;
  annotations: readonly Annotation[];
  /** A view behind the SVG elements. */
  underlay?: ReactNode;
  /** SVG elements, in canvas units. */
  children: ReactNode;
}

export const CANVAS_WIDTH = 320;
export const CANVAS_HEIGHT = 200;
const MAX_SCALE = 1.5;

const Frame = styled.View<{$scale: number; $background: ColorToken}>`
  align-self: center;
  width: ${({$scale}) => CANVAS_WIDTH * $scale}px;
  height: ${({$scale}) => CANVAS_HEIGHT * $scale}px;
  overflow: hidden;
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme, $background}) => theme.colors[$background]};
  pointer-events: none;
`;

const Layer = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
`;

const AnnotationBox = styled.View<{$annotation: Annotation}>`
  position: absolute;
  left: ${({$annotation}) => ($annotation.x / CANVAS_WIDTH) * 100}%;
  top: ${({$annotation}) => ($annotation.y / CANVAS_HEIGHT) * 100}%;
  width: ${({$annotation}) => ($annotation.width / CANVAS_WIDTH) * 100}%;
`;

const AnnotationLabel = styled(CaptionText)`
  line-height: 15px;
`;

const AnnotationValue = styled(RowTitle)<{$fontSize: number}>`
  font-size: ${({$fontSize}) => $fontSize}px;
  line-height: 26px;
`;

/** The number of dp in one canvas unit. */
export function useCanvasScale(): number {
  const {width} = useWindowDimensions();
  return Math.min((width - 2 * PAGE_PADDING) / CANVAS_WIDTH, MAX_SCALE);
}

/**
 * An annotated drawing of 320 by 200 units. The page repeats its values as text,
 * so it is hidden from screen readers and ignores the font scale.
 */
export function DrawingCanvas({
  background,
  annotations,
  underlay,
  children,
}: DrawingCanvasProps): ReactElement {
  const scale = useCanvasScale();
  return (
    <Frame aria-hidden testID="drawing" $scale={scale} $background={background}>
      {underlay}
      <Layer>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
          strokeLinecap="round"
          strokeLinejoin="round">
          {children}
        </Svg>
      </Layer>
      {annotations.map((annotation, index) => {
        const {label, value, align, isKeyFigure} = annotation;
        return (
          value !== null && (
            <AnnotationBox key={index} $annotation={annotation}>
              {label ? (
                <AnnotationLabel
                  $color="text"
                  $align={align}
                  allowFontScaling={false}>
                  {label}
                </AnnotationLabel>
              ) : null}
              <AnnotationValue
                $color="primary"
                $align={align}
                $fontSize={isKeyFigure ? Math.min(21 * scale, 24) : 16}
                allowFontScaling={false}
                numberOfLines={1}>
                {value}
              </AnnotationValue>
            </AnnotationBox>
          )
        );
      })}
    </Frame>
  );
}
