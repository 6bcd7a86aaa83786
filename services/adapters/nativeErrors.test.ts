import { ServiceError } from "../serviceError";
import { translateErrors } from "./nativeErrors";

const createNativeError = (code) => Object.assign(new Error("Native failure"), { code });

test("keeps the code of a Swift ServiceError", async () => {
  const error = await translateErrors(Promise.reject(createNativeError("unauthorized"))).catch(
    (reason) => reason,
  );
  expect(error).toBeInstanceOf(ServiceError);
  expect(error).toMatchObject({ code: "unauthorized", message: "Native failure" });
});

test.each([createNativeError("ERR_UNEXPECTED"), new Error("No code"), "text", null])(
  "gives the default code to %p",
  async (reason) => {
    await expect(translateErrors(Promise.reject(reason), "storageFailed")).rejects.toMatchObject({
      code: "storageFailed",
    });
  },
);
