import { PRIVACY_SECTIONS } from '@hcs/core/privacy';
import type { LegalText } from '../legal';

export const legal: LegalText = {
  Terms: {
    'Using the app': [
      'The free plan has three rooms and no time limit. What you write in the app is yours.',
      'Safety content is general guidance. You remain responsible for following the instructions for your own appliances and products.',
    ],
    'Paying for Plus': [
      'Your app store takes the payment, at the price shown before you buy.',
      'Monthly and Yearly renew until you cancel in the store. Deleting the app or resetting its data does not cancel them.',
      'If the store offers you a free trial, the first payment is taken when it ends, unless you cancel first. Each person gets one trial.',
      'Lifetime is one payment. Buying it does not cancel a subscription.',
      'The store decides on refunds. A refund ends Plus.',
    ],
    'Your store family group': [
      'Where the store marks a purchase as shareable, it also covers up to five people in your store family group, for as long as the store shares it with them.',
      'Sharing a purchase shares none of your data.',
    ],
    'When Plus ends': [
      'Nothing is deleted. Three rooms stay editable and the rest become read-only, custom intervals follow the nearest built-in frequency, and Vacation Mode ends.',
    ],
  },
  Privacy: PRIVACY_SECTIONS,
};
