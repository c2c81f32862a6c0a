import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: ViewProps, ref: unknown) => ReactNode;
}

/**
 * A phone delivers a layout event to the view's current `onLayout`. react-native-web captures the
 * handler, then measures after a timer, so a recycled FlashList row can report its previous index.
 */
export function preventStaleLayoutHandlers(): void {
  const component = View as unknown as ForwardRefComponent;
  const { render } = component;

  component.render = function ViewWithCurrentHandler(props, ref): ReactNode {
    const handlerRef = useRef(props.onLayout);
    useLayoutEffect(() => {
      handlerRef.current = props.onLayout;
    }, [props.onLayout]);

    const onLayout = (event: LayoutChangeEvent): unknown => handlerRef.current?.(event);
    return render(props.onLayout ? { ...props, onLayout } : props, ref);
  };
}
