import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
  View,
} from 'react-native';
import {SwiperFlatList} from 'react-native-swiper-flatlist';
import {clampValue} from '../../models/numeric-range';
import {FlexColumn} from '../../stylesheets/layout';

interface PagerProps {
  pageIds: readonly string[];
  index: number;
  onChangeIndex(index: number): void;
  renderPage(pageId: string): ReactNode;
}

/** The fraction of a page within which the pager counts as at rest; absorbs pixel rounding. */
const REST_TOLERANCE = 0.02;

/** Full-width pages to swipe through. A page has content only while it is visible. */
export function Pager({
  pageIds,
  index,
  onChangeIndex,
  renderPage,
}: PagerProps): ReactElement {
  const {width} = useWindowDimensions();
  const [height, setHeight] = useState<number>();
  /** -1 or 1 while a swipe reveals the previous or next page. */
  const [revealedOffset, setRevealedOffset] = useState(0);
  const swiperRef = useRef<SwiperFlatList>(null);
  const scrolledIndexRef = useRef(index);
  const hasReachedIndexRef = useRef(index === 0);

  useEffect(() => {
    if (scrolledIndexRef.current !== index) {
      scrolledIndexRef.current = index;
      swiperRef.current?.scrollToIndex({index, animated: false});
    }
  }, [index]);

  // The swiper's own onChangeIndex waits 200 ms, during which Edit would open the wrong record.
  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const position = clampValue(
      nativeEvent.contentOffset.x / width,
      0,
      pageIds.length - 1,
    );
    // A scroll view can report offset 0 before it applies the initial index.
    hasReachedIndexRef.current ||= Math.abs(position - index) < 1;
    if (!hasReachedIndexRef.current) {
      return;
    }
    const nearestIndex = Math.round(position);
    const displacement = position - nearestIndex;
    scrolledIndexRef.current = nearestIndex;
    setRevealedOffset(
      Math.abs(displacement) > REST_TOLERANCE ? Math.sign(displacement) : 0,
    );
    onChangeIndex(nearestIndex);
  }

  return (
    <FlexColumn
      onLayout={({nativeEvent}) =>
        setHeight(current => nativeEvent.layout.height || current)
      }>
      <SwiperFlatList
        // The scroll offset is valid for one page width only.
        key={width}
        ref={swiperRef}
        e2eID="pager"
        data={pageIds as string[]}
        index={index}
        windowSize={3}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        renderItem={({item, index: pageIndex}) => (
          <View style={{width, height}}>
            {(pageIndex === index || pageIndex === index + revealedOffset) &&
              renderPage(item)}
          </View>
        )}
      />
    </FlexColumn>
  );
}
