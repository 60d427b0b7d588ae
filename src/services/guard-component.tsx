import { Component, type ComponentType } from 'react';

/** Returns a component that renders nothing and calls `onError` when `ServiceComponent` throws. */
export function guardComponent<Props extends object>(
  ServiceComponent: ComponentType<Props>,
  onError?: (props: Props) => void,
): ComponentType<Props> {
  // `serviceProps` is nested because React does not pass `ref` to a class as a prop.
  class ErrorBoundary extends Component<{ serviceProps: Props }, { hasError: boolean }> {
    override state = { hasError: false };

    static getDerivedStateFromError() {
      return { hasError: true };
    }

    override componentDidCatch() {
      onError?.(this.props.serviceProps);
    }

    override render() {
      return this.state.hasError ? null : <ServiceComponent {...this.props.serviceProps} />;
    }
  }

  return function GuardedComponent(props: Props) {
    return <ErrorBoundary serviceProps={props} />;
  };
}
