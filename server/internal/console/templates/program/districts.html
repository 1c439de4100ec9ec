{{define "content"}}
{{template "programTabs" "districts"}}
<div class="columns">
  <section class="card">
    {{with .Data}}
    <div class="table-scroll">
      <table>
        <thead>
          <tr><th>{{t "program.districtName"}}</th><th>{{t "common.status"}}</th><th><span class="visually-hidden">{{t "common.actions"}}</span></th></tr>
        </thead>
        <tbody>
          {{range $index, $district := .}}
          {{$path := print "/console/program/districts/" .ID}}
          <tr id="district-{{.ID}}">
            <th scope="row">{{localize .Name}}</th>
            <td>{{template "activeBadge" .Active}}</td>
            <td class="cell-actions">
              {{if and .Active $index}}
              <form method="post" action="{{$path}}/move-up">
                <button class="button quiet small" aria-label="{{t "program.moveUp" "Name" (localize .Name)}}" title="{{t "program.moveUp" "Name" (localize .Name)}}">{{icon "arrow-up"}}</button>
              </form>
              {{end}}
              <a class="button small" href="{{$path}}">{{t "common.edit"}}</a>
              <form method="post" action="{{$path}}/active">
                {{if .Active}}<button class="button small danger" name="active" value="false" data-confirm="{{t "program.retireDistrictQuestion" "Name" (localize .Name)}}">{{t "program.retire"}}</button>
                {{else}}<button class="button small" name="active" value="true">{{t "program.restore"}}</button>{{end}}
              </form>
            </td>
          </tr>
          {{end}}
        </tbody>
      </table>
    </div>
    {{else}}
    {{template "empty" empty "map-pin" (t "program.noDistricts") (t "program.noDistrictsAdvice")}}
    {{end}}
  </section>
  <form method="post" action="/console/program/districts" class="card form">
    {{template "localized" field .Form "name" "program.newDistrict" | hint (t "program.languagesHint")}}
    <div class="row"><button class="button primary">{{icon "plus"}}{{t "program.addDistrict"}}</button></div>
  </form>
</div>
{{end}}
