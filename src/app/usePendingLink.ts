import { useEffect, useState } from 'react';
import { useServices } from '../shared/contexts';

export interface PendingLink {
  url: string;
  markHandled: () => void;
}

/** Holds the newest incoming link until the navigator has handled it. */
export function usePendingLink(): PendingLink | null {
  const { incomingLinks } = useServices();
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);

  useEffect(() => {
    function holdUrl(url: string | null): void {
      if (url) {
        setPendingLink({ url, markHandled: () => setPendingLink(null) });
      }
    }
    void incomingLinks.getInitialUrl().then(holdUrl);
    return incomingLinks.subscribe(holdUrl);
  }, [incomingLinks]);

  return pendingLink;
}
