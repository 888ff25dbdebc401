import { useEffect, useState } from "react";

import { biometrics } from "@/src/services/lock/biometrics";

export function useBiometricsSupport(): boolean {
  const [supported, setSupported] = useState(false);
  useEffect(() => {
    void biometrics.supported().then(setSupported);
  }, []);
  return supported;
}
