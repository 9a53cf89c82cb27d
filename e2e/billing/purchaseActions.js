export const getSubscribeButton = (page) =>
  page.getByRole('button', { name: /^Subscribe for \$[\d.]+ a month$/ });

export const getBuyPackButton = (page) =>
  page.getByRole('button', { name: /^Get [\d,]+ loves for / });
