import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

function needsTabStop(element: HTMLElement): boolean {
  return (
    element.scrollHeight > element.clientHeight &&
    !element.querySelector('input, textarea, [tabindex="0"]')
  );
}

/** A browser reveals the focused field by itself, but Safari's keyboard scrolls only a region that has a tab stop. */
export function InputScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [isTabStop, setIsTabStop] = useState(false);

  function updateTabStop(): void {
    if (scrollViewRef.current)
      setIsTabStop(needsTabStop(scrollViewRef.current.getScrollableNode()));
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      tabIndex={isTabStop ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      onLayout={updateTabStop}
      onContentSizeChange={updateTabStop}
    />
  );
}
