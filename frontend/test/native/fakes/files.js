/** Every file on the phone, by its address. */
const files = new Map();
exports.files = files;

class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get exists() {
    return files.has(this.uri);
  }
  create() {
    files.set(this.uri, '');
  }
  write(content) {
    files.set(this.uri, content);
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error('No such file');
  }
}

class Directory extends File {
  get contents() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error('No such folder');
    for (const uri of this.contents) files.delete(uri);
  }
}

exports.fileSystem = { Paths: { cache: 'file:///cache' }, File, Directory };
