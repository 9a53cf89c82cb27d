export function getKey(request) {
  return request.params.key.join('/');
}

export function toElements(contentByName) {
  return Object.entries(contentByName)
    .map(([name, content]) => `<${name}>${content}</${name}>`)
    .join('');
}

export function sendXml(response, rootName, content) {
  response.type('xml').send(toElements({ [rootName]: content }));
}
