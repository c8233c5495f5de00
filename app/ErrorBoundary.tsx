import { Component, type ReactNode } from "react";

import { CrashScreen } from "@/components/errors/CrashScreen";

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

/** Restarting mounts `children` again, which returns the navigator to its first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashScreen
        onRestart={() => {
          this.setState({ hasError: false });
        }}
      />
    );
  }
}
