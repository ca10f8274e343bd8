import { paths, type OperatorLogEntry } from '@danchu/domain';
import { useRead } from '../../../api';
import { applicationById, caseById } from '../../../api/queries/admin';
import { drawById } from '../../../api/queries/draws';
import { orderById } from '../../../api/queries/orders';
import { sellerById } from '../../../api/queries/trust';

/** What a logged action was about: its name in place of the logged id, and the screen that shows it. */
export function useLogSubject({ action, fields }: OperatorLogEntry): {
  name?: string;
  path?: string;
} {
  const { id, title, orderId, drawId, applicationId, caseId } = fields;
  const memberId = fields.userId ?? fields.sellerId;
  const order = useRead(orderId ? orderById(orderId) : null).data;
  const draw = useRead(drawId ? drawById(drawId) : null).data;
  const member = useRead(memberId ? sellerById(memberId) : null).data;
  const application = useRead(applicationId ? applicationById(applicationId) : null).data;
  const report = useRead(caseId ? caseById(caseId) : null).data;

  if (order) return { name: order.listing.title, path: paths.order(order.id) };
  if (draw) return { name: draw.title, path: paths.draw(draw.id) };
  if (member) return { name: member.nickname, path: paths.wardrobe(member.id) };
  if (application)
    return { name: `@${application.socialHandle}`, path: paths.wardrobe(application.userId) };
  if (report) return { name: report.exhibit.title, path: paths.wardrobe(report.sellerId) };
  if (action === 'saveDraw' && id) return { name: title, path: paths.draw(id) };
  return { name: title ?? fields.name };
}
