/** Loading a feature registers its queued writes and its reactions, so all load before the store starts. */
import './account';
import './connect';
import './notices';
import './plans';
import './shows';
import './parting';
import './people';
import './chat';
import './reports';
import './journal';
import './visitors';
import './tag';
import './notifications';
import './pulse';
import './settings';
import './meetups';
