// Fastify's own handlers log the caller's address and the URL, which holds what a fan searched for.
import { STATUS_CODES } from 'node:http';
import { ValidationError } from 'yup';

const refuse = (reply, statusCode, message) =>
  reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });

export const handleNotFound = (request, reply) =>
  refuse(reply, 404, 'This server answers GET /catalog, /search and /health.');

export const handleError = (error, request, reply) => {
  if (ValidationError.isError(error)) return refuse(reply, 400, error.message);
  if (error.statusCode < 500) return refuse(reply, error.statusCode, error.message);
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'A request failed.');
  return refuse(reply, 500, 'The server could not answer. Try again.');
};
