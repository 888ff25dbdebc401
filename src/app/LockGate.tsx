import type { ReactNode } from "react";

export default function LockGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children;
}
