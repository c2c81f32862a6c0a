export { MessagesTutorial } from './components/MessagesTutorial';
export { useFirstVisitTutorial } from './useFirstVisitTutorial';
