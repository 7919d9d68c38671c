import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScrollIntoView} from '../generic/PageScrollView';

/** Each new object scrolls the field that it names into view. */
export const ScrollRequestContext = createContext<{fieldName?: string}>({});

const styles = StyleSheet.create({container: {gap: 8}});

/** Groups a field with its notices, and is the target of scroll requests. */
export function FieldContainer({
  fieldName,
  children,
}: {
  fieldName: string;
  children: ReactNode;
}): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  const request = useContext(ScrollRequestContext);
  useEffect(() => {
    if (request.fieldName === fieldName && viewRef.current) {
      scrollIntoView(viewRef.current);
    }
  }, [fieldName, request, scrollIntoView]);
  return (
    <View ref={viewRef} collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}
