// A module runs when it is first used. These must run at the start, whichever screens are opened:
// a store is read before the first screen, and what is personal is erased with the session.
import './src/data/appointments';
import './src/data/diaryDrafts';
import './src/data/preferences';
import './src/data/pushChoice';
import './src/data/searches';
import './src/data/session';
import './src/data/transfers';
import './src/data/uploads';
import './src/data/wishes';
import './src/screens/hiring/cvs/drafts';
import './src/screens/identity/accounts/mailLanguage';
import './src/screens/identity/accounts/useAwaitedCode';
import './src/screens/identity/uploads/scans';
import './src/screens/work/leave/draft';
import './src/screens/work/vault/lock';
