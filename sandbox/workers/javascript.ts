import { createJavaScriptInterpreter } from "../interpreters/javascript";
import { serveInterpreter } from "./serveInterpreter";

serveInterpreter(createJavaScriptInterpreter);
