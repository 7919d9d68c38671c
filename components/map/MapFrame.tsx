import {type ReactElement, type ReactNode, useState} from 'react';
import styled from 'styled-components/native';
import type {Size} from '../../models/map-camera';

const Sea = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({theme}) => theme.colors.mapSea};
`;

/** Fills its parent with the sea color, and renders `children` once its size is known. */
export function MapFrame({
  children,
}: {
  children(size: Size): ReactNode;
}): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <Sea
      onLayout={({nativeEvent: {layout}}) => {
        // A screen that another one covers can be laid out with no size.
        if (layout.width > 0 && layout.height > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}>
      {size && children(size)}
    </Sea>
  );
}
