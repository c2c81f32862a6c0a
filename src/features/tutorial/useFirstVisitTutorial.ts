import { useState } from 'react';

import { useCurrentUser } from '@/api';
import { useUpdateAccount } from '@/features/account';

const TUTORIAL_NAME = 'messages';

interface FirstVisitTutorial {
  isDue: boolean;
  markSeen: () => void;
}

export function useFirstVisitTutorial(): FirstVisitTutorial {
  const { tutorialsSeen } = useCurrentUser();
  const { mutate: updateAccount } = useUpdateAccount();
  // Closes the tutorial at once, even when the request is slow or fails.
  const [isDismissed, setIsDismissed] = useState(false);

  function markSeen(): void {
    setIsDismissed(true);
    updateAccount({ tutorialsSeen: [...tutorialsSeen, TUTORIAL_NAME] });
  }

  return { isDue: !isDismissed && !tutorialsSeen.includes(TUTORIAL_NAME), markSeen };
}
