import { defineRoute } from '../http/route';
import { SIGNED_LINKS } from '../media/signed-link';
import { renderIncidentReport } from './report.service';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: SIGNED_LINKS.report.path,
    summary: "Open an incident's printable report page",
    auth: 'signedLink',
    rawResponse: { contentType: 'text/html' },
    async handle(scope, { id, response }) {
      response.send(await renderIncidentReport(scope, id));
    },
  }),
];
