// Sets the checkout up, then becomes the server's command line, so that one process gets the signals.
import './buildWeb.js';

await import('../server/cli.js');
