import {useScrollToTop} from '@react-navigation/native';
import {useImperativeHandle, useRef} from 'react';
import {ScrollView} from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import PullToRefresh from '../lists/PullToRefresh';

/** A page's scrolling body, clear of the tab bar, the home bar and `extraBottom`. */
export default function PageScroll({
  onRefresh,
  extraBottom = 0,
  contentStyle,
  ref,
  ...scrollProps
}) {
  const scroll = useRef(null);
  useImperativeHandle(ref, () => scroll.current);
  useScrollToTop(scroll);
  const paddingBottom = useBottomInset() + extraBottom;
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh {...pull} />}
      contentContainerStyle={[contentStyle, {paddingBottom}]}
      {...scrollProps}
    />
  );
}
