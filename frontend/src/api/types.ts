import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];
export type GameDetail = Schemas['GameDetail'];
export type Player = Schemas['Player'];
export type Field = Schemas['Field'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type BodyInput<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Json } ? Json : FormData }
  : { body?: never };

type ParameterInput<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

/** The `path`, `query` and `body` of an operation. */
export type ApiInput<Method extends HttpMethod, Path extends ApiPath<Method>> = ParameterInput<
  paths[Path][Method]
> &
  BodyInput<paths[Path][Method]>;

type JsonResponse<Status extends number, Json> = {
  responses: Record<Status, { content: { 'application/json': Json } }>;
};

export type ApiOutput<Method extends HttpMethod, Path extends ApiPath<Method>> = paths[Path][Method] extends
  JsonResponse<200, infer Json> | JsonResponse<201, infer Json>
  ? Json
  : void;
