// Modules load when first used, and saved answers are restored only for endpoints known by then.
import './applicationsApi';
import './businessApi';
import './chatApi';
import './doorApi';
import './eventApi';
import './exploreApi';
import './homeApi';
import './hostApi';
import './meApi';
import './notificationsApi';
import './safetyApi';
import './ticketApi';
