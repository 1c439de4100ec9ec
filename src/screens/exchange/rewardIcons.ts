import Gift from 'lucide-react-native/icons/gift';
import Ticket from 'lucide-react-native/icons/ticket';

export const rewardIcons = { gift_code: Gift, voucher: Ticket };
